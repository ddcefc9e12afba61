"""Prints the OpenAPI document, with no database or settings: `python -m huelark.openapi`."""

import json

from huelark.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
