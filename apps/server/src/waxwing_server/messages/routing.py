"""A route class for the busiest routes, without FastAPI's per-request dependency resolution."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any, get_type_hints

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError

from waxwing_server.auth.dependencies import verify_signer


class SignedBodyRoute(APIRoute):
    """For an endpoint `(body: Model, signer: SignerDep, request: Request) -> Model | None`.

    FastAPI still derives the OpenAPI operation from that signature.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        body_type: type[BaseModel] = get_type_hints(self.endpoint)["body"]

        async def handle_request(request: Request) -> Response:
            signer = await verify_signer(request)
            try:
                body = body_type.model_validate_json(await request.body())
            except ValidationError as error:
                raise RequestValidationError(error.errors()) from None
            result: BaseModel | None = await self.endpoint(body, signer, request)
            if result is None:
                return Response(status_code=HTTPStatus.NO_CONTENT)
            return Response(result.model_dump_json(), media_type="application/json")

        return handle_request
