import importlib
import pkgutil
import re

import morrow
from dev.settings import SERVER_DIRECTORY
from morrow.settings import EnvironmentSettings

DOCUMENT_NAMES = ["deployment.md", "billing.md"]


def list_setting_names():
    """Return the variable of each field of each settings class in the `morrow` package."""
    for module in pkgutil.walk_packages(morrow.__path__, "morrow."):
        # Importing the entry point needs a complete environment.
        if module.name != "morrow.production":
            importlib.import_module(module.name)
    return {
        name.upper()
        for settings_class in EnvironmentSettings.__subclasses__()
        if settings_class.__module__.startswith("morrow.")
        for name in settings_class.model_fields
    }


def test_documents_list_exactly_the_production_settings():
    text = "".join((SERVER_DIRECTORY.parent / "docs" / name).read_text() for name in DOCUMENT_NAMES)

    documented_names = set(re.findall(r"^\| `([A-Z_]+)` +\|", text, re.MULTILINE))

    assert documented_names == list_setting_names()
