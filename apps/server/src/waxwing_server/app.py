"""The application factory."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from waxwing_server import __version__
from waxwing_server.accounts.router import router as accounts_router
from waxwing_server.admin.router import router as admin_router
from waxwing_server.context import ServerContext
from waxwing_server.error_handlers import add_error_handlers
from waxwing_server.federation.router import router as federation_router
from waxwing_server.messages.router import add_message_routes
from waxwing_server.middleware import RequestLimitMiddleware
from waxwing_server.outbound import Resolver, resolve_hostname
from waxwing_server.policy.router import router as policy_router
from waxwing_server.prekeys.router import router as prekeys_router
from waxwing_server.push.router import router as push_router
from waxwing_server.reports.router import router as reports_router
from waxwing_server.settings import Settings
from waxwing_server.sockets.router import SOCKET_PATH, handle_socket

PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60

ROUTERS = (
    accounts_router,
    prekeys_router,
    policy_router,
    federation_router,
    push_router,
    reports_router,
    admin_router,
)


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, resolver: Resolver = resolve_hostname) -> FastAPI:
    """Builds one worker's application. `resolver` looks up the hosts of outbound requests."""
    context = ServerContext(settings, resolver)
    app = FastAPI(
        title="Waxwing",
        version=__version__,
        lifespan=lambda _app: context.run_services(),
        generate_unique_id_function=_get_operation_id,
        separate_input_output_schemas=False,
        redirect_slashes=False,
        openapi_url=None,
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = context
    # Routes are matched in order, so the most frequently called come first.
    add_message_routes(app.router)
    # A plain Starlette route: FastAPI's dependency stack would stay in memory for each socket.
    app.router.add_websocket_route(SOCKET_PATH, handle_socket)
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)

    # The middleware that is added last runs first.
    app.add_middleware(RequestLimitMiddleware, rate_limiter=context.rate_limiter)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    if settings.trusted_proxies:
        trusted_hosts = [str(network) for network in settings.trusted_proxies]
        app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=trusted_hosts)
    return app
