"""Typed access to what `create_app` stores on the current Flask app."""

from flask import current_app

from morrow.services import Services
from morrow.settings import Settings


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
