import re

import pytest

from dev.settings import DEV_VARIABLE_DEFAULTS, SERVER_DIRECTORY
from lacet.settings import Settings, SettingsError, get_variable_name, load_settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    for name, value in DEV_VARIABLE_DEFAULTS.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "REDIS_URL", "LACET_SECRET_KEY", "LACET_SMTP_HOST", "LACET_EMAIL_SENDER"],
)
def test_missing_required_variable_is_named(monkeypatch: pytest.MonkeyPatch, name: str) -> None:
    monkeypatch.setenv(name, "")

    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "LACET_SECRET_KEY",
        "LACET_PUBLIC_URL",
        "LACET_SIGN_IN_IP_RATE_LIMIT",
        "LACET_APPLE_PRIVATE_KEY",
    ],
)
def test_invalid_variable_is_named_without_its_value(
    monkeypatch: pytest.MonkeyPatch, name: str
) -> None:
    monkeypatch.setenv(name, "confidential")

    with pytest.raises(SettingsError, match=name) as error_info:
        load_settings()

    assert "confidential" not in str(error_info.value)


@pytest.mark.parametrize(
    ("name", "missing_name"),
    [
        ("LACET_SMTP_USERNAME", "LACET_SMTP_PASSWORD"),
        ("LACET_APPLE_CLIENT_ID", "LACET_APPLE_PRIVATE_KEY"),
    ],
)
def test_incomplete_credentials_are_refused(
    monkeypatch: pytest.MonkeyPatch, name: str, missing_name: str
) -> None:
    monkeypatch.setenv(name, "lacet")

    with pytest.raises(SettingsError, match=missing_name):
        load_settings()


def test_google_client_ids_are_comma_separated(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("LACET_GOOGLE_CLIENT_IDS", "web-id, ios-id")

    assert load_settings().google_client_ids == ["web-id", "ios-id"]


def test_env_example_lists_every_setting() -> None:
    example = (SERVER_DIRECTORY.parent / ".env.example").read_text(encoding="utf-8")

    listed_names = set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE))

    assert set(map(get_variable_name, Settings.model_fields)) - listed_names == set()
