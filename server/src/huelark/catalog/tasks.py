"""Celery tasks for catalog ingestion."""
