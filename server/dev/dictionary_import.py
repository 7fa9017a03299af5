import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from dev.settings import DevSettings


@contextmanager
def run_dictionary_import(settings: DevSettings) -> Iterator[None]:
    """Import at low priority while the API serves. An interrupted import is rolled back."""
    command = ["nice", sys.executable, "-c", "from hanaseba.cli import app; app()"]
    environment = os.environ | {"HANASEBA_DATABASE_URL": settings.database_url}
    with subprocess.Popen([*command, "dictionary", "import"], env=environment) as process:
        try:
            yield
        finally:
            process.terminate()
