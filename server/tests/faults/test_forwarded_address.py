import httpx

from tests.api_server import run_api_server


def test_uvicorn_defaults_do_not_let_a_forwarded_address_evade_the_limit(database_url):
    with run_api_server(rate_limit_enabled="true") as server:
        responses = [
            httpx.post(f"{server.url}/feedback", headers={"X-Forwarded-For": f"203.0.113.{index}"})
            for index in range(11)
        ]

    assert responses[-1].status_code == 429
