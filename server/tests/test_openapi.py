import json
import os
import subprocess
import sys

import pytest


@pytest.fixture(scope="module")
def operations():
    """The operations of the document that the command prints when DATABASE_URL is unset."""
    environment = {name: value for name, value in os.environ.items() if name != "DATABASE_URL"}
    output = subprocess.check_output([sys.executable, "-m", "huelark.openapi"], env=environment)
    paths = json.loads(output)["paths"]
    return [operation for path in paths.values() for operation in path.values()]


def test_operation_ids_are_function_names(operations):
    operation_ids = {operation["operationId"] for operation in operations}

    assert operation_ids >= {"search_products", "list_retailers", "list_categories", "get_health"}


def test_every_error_response_has_the_one_error_shape(operations):
    schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert schemas == {"#/components/schemas/ErrorResponse"}


def test_every_operation_documents_the_errors_of_the_framework(operations):
    for operation in operations:
        assert operation["responses"].keys() >= {"404", "405", "413", "422", "500"}
