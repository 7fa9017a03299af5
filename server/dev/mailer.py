from pathlib import Path
from urllib.parse import quote


class ConsoleMailer:
    """Prints each mail, and keeps the latest for an address in ADDRESS.txt for tests to read."""

    def __init__(self, mail_directory: Path) -> None:
        self._mail_directory = mail_directory

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)
        self._mail_directory.mkdir(parents=True, exist_ok=True)
        path = self._mail_directory / f"{quote(recipient, safe='@+')}.txt"
        path.write_text(body, encoding="utf-8")
