"""The OpenAPI document that the app's API client is generated from."""

import json
from pathlib import Path
from typing import Any

import click
from fastapi.openapi.utils import get_openapi

from earmark.errors import ErrorCode
from earmark.routes import api_router

API_VERSION = "1.0.0"
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}


def list_implied_errors(operation: dict[str, Any]) -> list[ErrorCode]:
    """List the errors that follow from an operation's signature, which routes do not repeat."""
    parameters = operation.get("parameters", [])
    conditions = {
        ErrorCode.UNAUTHORIZED: "security" in operation,
        ErrorCode.NOT_FOUND: any(parameter["in"] == "path" for parameter in parameters),
        ErrorCode.BODY_TOO_LARGE: "requestBody" in operation,
        ErrorCode.INVALID_REQUEST: "requestBody" in operation or bool(parameters),
        ErrorCode.SERVICE_UNAVAILABLE: True,
    }
    return [code for code, is_implied in conditions.items() if is_implied]


def add_implied_errors(operation: dict[str, Any]) -> None:
    responses = operation["responses"]
    for code in list_implied_errors(operation):
        declared = responses.get(str(code.status_code))
        description = f"{declared['description']}, {code}" if declared else code.value
        responses[str(code.status_code)] = {"description": description, "content": ERROR_CONTENT}
    operation["responses"] = dict(sorted(responses.items()))


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(
        title="Earmark",
        version=API_VERSION,
        routes=api_router.routes,
        separate_input_output_schemas=False,
    )
    for operations in document["paths"].values():
        for operation in operations.values():
            add_implied_errors(operation)
    return document


@click.command()
@click.argument("path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(path: Path) -> None:
    """Write the OpenAPI document to PATH."""
    path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
