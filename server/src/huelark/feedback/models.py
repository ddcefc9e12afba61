"""Feedback tables."""
