"""A store on loopback, whose responses each test sets."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit


@dataclass
class Request:
    path: str
    query: dict
    headers: dict


@dataclass
class Response:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)


def create_json_response(document, headers=None):
    return Response(json.dumps(document).encode(), headers=headers or {})


class StoreServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StoreRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        # A route is a body, a Response, or a function from a Request to a Response.
        self.routes = {}
        self.requests = []

    def count_requests(self, path):
        return sum(request.path == path for request in self.requests)


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        request = Request(url.path, dict(parse_qsl(url.query)), dict(self.headers))
        self.server.requests.append(request)

        route = self.server.routes.get(url.path, Response(status=404))
        response = route(request) if callable(route) else route
        if isinstance(response, bytes):
            response = Response(response)
        # The client disconnects early in the tests of its limits.
        with suppress(ConnectionError):
            self.send_response(response.status)
            for name, value in ({"Content-Length": len(response.body)} | response.headers).items():
                self.send_header(name, str(value))
            self.end_headers()
            self.wfile.write(response.body)

    def log_message(self, *_):
        pass


@contextmanager
def run_store_server():
    with StoreServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()
