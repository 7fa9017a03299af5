import pytest

from dev.settings import DevSettings
from hanaseba.settings import SmtpSettings, load_settings


def test_malformed_rate_is_refused_at_start_up(monkeypatch):
    monkeypatch.setenv("HANASEBA_ANALYSIS_RATE", "60")

    with pytest.raises(SystemExit, match=r"HANASEBA_ANALYSIS_RATE: .* such as 100/hour"):
        load_settings(DevSettings)


def test_sender_without_an_address_is_refused_at_start_up(monkeypatch):
    monkeypatch.setenv("HANASEBA_SMTP_HOST", "localhost")
    monkeypatch.setenv("HANASEBA_SMTP_SENDER", "Hanaseba")

    with pytest.raises(SystemExit, match=r"HANASEBA_SMTP_SENDER: .* NAME <ADDRESS>"):
        load_settings(SmtpSettings)
