from tests.factories import create_auth_headers, insert_user


def test_unknown_path_returns_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_string_in_number_field_names_the_field(client):
    targets = {"sleepHours": "7", "exerciseMin": 30, "waterMl": 2000}

    response = client.put("/targets", json=targets, headers=create_auth_headers(insert_user()))

    assert (response.status_code, list(response.json["fields"])) == (422, ["sleepHours"])


def test_deeply_nested_body_returns_422(client):
    response = client.post("/auth/code", data="[" * 5000, content_type="application/json")

    assert response.status_code == 422


def test_oversized_body_returns_413(client):
    response = client.post("/auth/code", json={"email": "a" * 100_000})

    assert (response.status_code, response.json["code"]) == (413, "request_entity_too_large")
