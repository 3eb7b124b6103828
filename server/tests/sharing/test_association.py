from flask.testing import FlaskClient

from tests.apps import AppFactory

IOS_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_ios_file_claims_share_links(create_test_app: AppFactory) -> None:
    client = create_test_app(ios_app_id="TEAM123456.com.example.lacet").test_client()

    [details] = client.get(IOS_PATH).get_json()["applinks"]["details"]

    assert details["appIDs"] == ["TEAM123456.com.example.lacet"]
    assert {"/": "/s/*"} in details["components"]


def test_android_file_names_the_package_and_its_certificate(create_test_app: AppFactory) -> None:
    fingerprint = ":".join(["AB"] * 32)
    app = create_test_app(
        android_package="com.example.lacet", android_certificate_fingerprints=[fingerprint]
    )

    [statement] = app.test_client().get(ANDROID_PATH).get_json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.lacet",
        "sha256_cert_fingerprints": [fingerprint],
    }


def test_files_claim_nothing_by_default(client: FlaskClient) -> None:
    assert client.get(IOS_PATH).json == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json == []
