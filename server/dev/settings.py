from pydantic import AnyHttpUrl, SecretStr

from earmark.settings import ApiSettings


class DevSettings(ApiSettings):
    """Defaults for the values that production refuses to start without."""

    public_url: AnyHttpUrl = AnyHttpUrl("http://localhost:8000")
    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    smtp_host: str = "localhost"
    mail_sender: str = "Earmark <earmark@localhost>"
    hourly_codes_per_address: int = 100_000
    hourly_codes_per_client: int = 100_000
