"""A route class for frequently called routes, without FastAPI's dependency resolution."""

from functools import cached_property
from http import HTTPMethod, HTTPStatus
from typing import get_type_hints

from fastapi import HTTPException, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError
from starlette.types import Receive, Scope, Send

from waxwing_server.auth.dependencies import verify_signer


class SignedBodyRoute(APIRoute):
    """For a POST endpoint `(body: Model, signer: SignerDep, request: Request) -> Model | None`.

    FastAPI still derives the OpenAPI operation from that signature.
    """

    @cached_property
    def _body_type(self) -> type[BaseModel]:
        body_type: type[BaseModel] = get_type_hints(self.endpoint)["body"]
        return body_type

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["method"] != HTTPMethod.POST:
            raise HTTPException(HTTPStatus.METHOD_NOT_ALLOWED)
        response = await self._call_endpoint(Request(scope, receive))
        await response(scope, receive, send)

    async def _call_endpoint(self, request: Request) -> Response:
        signer = await verify_signer(request)
        try:
            body = self._body_type.model_validate_json(await request.body())
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from None
        result: BaseModel | None = await self.endpoint(body, signer, request)
        if result is None:
            return Response(status_code=HTTPStatus.NO_CONTENT)
        return Response(result.model_dump_json(), media_type="application/json")
