"""Delete a video's files from storage once no committed row refers to them."""

from functools import partial

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models.signals import post_delete, pre_save
from django.dispatch import receiver

from content.models import Video


@receiver(pre_save, sender=Video)
def delete_replaced_files(instance: Video, **_kwargs: object) -> None:
    stored_video = Video.objects.filter(pk=instance.pk).first()
    if stored_video is not None:
        delete_files_on_commit(stored_video.get_storage_names() - instance.get_storage_names())


@receiver(post_delete, sender=Video)
def delete_video_files(instance: Video, **_kwargs: object) -> None:
    delete_files_on_commit(instance.get_storage_names())


def delete_files_on_commit(storage_names: set[str]) -> None:
    for storage_name in storage_names:
        transaction.on_commit(partial(default_storage.delete, storage_name))
