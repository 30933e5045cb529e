from importlib import import_module

from django.apps import AppConfig


class ContentConfig(AppConfig):
    name = "content"
    verbose_name = "Learn content"

    def ready(self) -> None:
        import_module("content.signals")
