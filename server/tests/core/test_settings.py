import pytest

from daymark.core.settings import Settings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/daymark",
    "JWT_SECRET": "0123456789abcdef" * 4,
    "SMTP_HOST": "localhost",
    "EMAIL_FROM": "no-reply@example.com",
    "SUPPORT_EMAIL": "support@example.com",
    "MEDIA_STORAGE_URL": "file:///var/lib/daymark",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_smtp_uses_starttls_by_default():
    assert load_settings(Settings).smtp_security == "starttls"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize("secret", ["changeme", "a" * 64])
def test_weak_secret_is_named_but_not_printed(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match="JWT_SECRET") as exit_info:
        load_settings(Settings)

    assert secret not in str(exit_info.value)
