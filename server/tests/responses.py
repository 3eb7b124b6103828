from typing import Any

from werkzeug.test import TestResponse

Json = dict[str, Any]


def read_json(response: TestResponse, expected_status: int = 200) -> Json:
    assert response.status_code == expected_status, response.text
    body: Json = response.get_json()
    return body


def get_error(response: TestResponse) -> tuple[int, str | None]:
    """Return the status and the error code, to compare both in one assertion."""
    return response.status_code, (response.get_json(silent=True) or {}).get("code")
