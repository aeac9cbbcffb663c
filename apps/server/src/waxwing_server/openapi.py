"""Builds the OpenAPI document. `python -m waxwing_server.openapi > openapi.json` updates it."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from waxwing_server.app import create_app
from waxwing_server.error_handlers import PROBLEM_MEDIA_TYPE
from waxwing_server.errors import Problem
from waxwing_server.settings import Settings
from waxwing_server.sockets.schemas import SocketEvent, SocketFrame

DESCRIPTION = (
    "Unless its description says otherwise, a route needs the headers Waxwing-Address, "
    "Waxwing-Key, Waxwing-Timestamp, Waxwing-Nonce and Waxwing-Signature. "
    "The WebSocket at /ws receives `SocketFrame` and sends `SocketEvent`."
)
REFERENCE_TEMPLATE = "#/components/schemas/{model}"
PROBLEM_RESPONSE = {
    "description": "The request failed; `code` says why.",
    "content": {
        PROBLEM_MEDIA_TYPE: {"schema": {"$ref": REFERENCE_TEMPLATE.format(model=Problem.__name__)}}
    },
}


def build_openapi_document() -> dict[str, Any]:
    """Replaces FastAPI's validation error with `Problem`, and adds the socket's frames."""
    app = create_app(Settings(database_url="postgresql://", host="example.org"))
    document = app.openapi()
    document["info"]["description"] = DESCRIPTION
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"].pop("422", None)
            operation["responses"]["default"] = PROBLEM_RESPONSE

    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in (Problem, SocketEvent, SocketFrame)],
        ref_template=REFERENCE_TEMPLATE,
    )
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    del schemas["HTTPValidationError"], schemas["ValidationError"]
    for schema in schemas.values():
        for property_schema in schema.get("properties", {}).values():
            # Type generators read a property with a default as always present.
            if property_schema.get("default", ...) is None:
                del property_schema["default"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
