# Importing the Celery application here makes `shared_task` bind to it in every process.
from config.celery import app as celery_app

__all__ = ["celery_app"]
