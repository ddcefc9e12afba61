"""Celery tasks for feedback mail."""
