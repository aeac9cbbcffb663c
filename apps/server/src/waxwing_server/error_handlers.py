"""Renders every failure of a request as application/problem+json."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from waxwing_server.database import DATABASE_ERRORS
from waxwing_server.errors import ApiError, ErrorCode

PROBLEM_MEDIA_TYPE = "application/problem+json"
MAX_DETAIL_ERROR_COUNT = 3

logger = structlog.get_logger()


def create_problem_response(error: ApiError) -> Response:
    problem = error.to_problem()
    headers = {} if problem.retry_after is None else {"Retry-After": str(problem.retry_after)}
    return Response(
        problem.model_dump_json(exclude_none=True), problem.status, headers, PROBLEM_MEDIA_TYPE
    )


def convert_to_api_error(exception: Exception) -> ApiError:
    """Maps an exception of the framework or the database driver to the protocol's error."""
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return _convert_validation_errors(exception.errors())
        case HTTPException(status_code=HTTPStatus.NOT_FOUND | HTTPStatus.METHOD_NOT_ALLOWED):
            return ApiError(ErrorCode.NOT_FOUND, "No route has this method and path.")
        case HTTPException():
            return ApiError(ErrorCode.INVALID_REQUEST, "The body is not valid JSON.")
        case _:
            logger.error("database_request_failed", exc_info=exception)
            return ApiError(ErrorCode.UNAVAILABLE)


def _convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> ApiError:
    is_too_large = any(error["type"] == ErrorCode.PAYLOAD_TOO_LARGE for error in errors)
    detail = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_DETAIL_ERROR_COUNT]
    )
    # A message can quote the input, which may hold a lone surrogate that UTF-8 cannot encode.
    detail = detail.encode(errors="replace").decode()
    return ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE if is_too_large else ErrorCode.INVALID_REQUEST, detail
    )


async def _handle_exception(_request: Request, exception: Exception) -> Response:
    return create_problem_response(convert_to_api_error(exception))


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (ApiError, RequestValidationError, HTTPException, *DATABASE_ERRORS):
        app.add_exception_handler(exception_type, _handle_exception)
