def test_health_is_ok_when_the_database_is_reachable(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
