from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from importlib.metadata import version

import socketio
from fastapi import FastAPI

from daymark.accounts import routes as account_routes
from daymark.accounts.sockets import serve_sockets
from daymark.attendance import routes as attendance_routes
from daymark.attendance.corrections import routes as correction_routes
from daymark.chat import routes as chat_routes
from daymark.chat import sockets as chat_sockets
from daymark.contracts import routes as contract_routes
from daymark.core import routes as core_routes
from daymark.core.adapters import Adapters
from daymark.core.context import Runtime
from daymark.core.error_handlers import install_error_handlers
from daymark.core.errors import ErrorResponse
from daymark.core.middleware import RequestMiddleware
from daymark.core.openapi import get_operation_id
from daymark.core.settings import Settings
from daymark.documents import routes as document_routes
from daymark.food import routes as food_routes
from daymark.media import routes as media_routes
from daymark.notifications import routes as notification_routes
from daymark.payroll import routes as payroll_routes
from daymark.privacy import routes as privacy_routes
from daymark.scheduler import run_scheduler
from daymark.support import routes as support_routes
from daymark.workplaces import routes as workplace_routes
from daymark.workplaces.rooms import list_workplace_rooms

MAX_JSON_BODY_BYTES = 256 * 1024

ROUTERS = [
    attendance_routes.router,
    correction_routes.router,
    core_routes.router,
    account_routes.router,
    workplace_routes.router,
    media_routes.router,
    notification_routes.router,
    chat_routes.router,
    contract_routes.router,
    document_routes.router,
    food_routes.router,
    support_routes.router,
    payroll_routes.router,
    privacy_routes.router,
]


def create_app(settings: Settings, adapters: Adapters, *, has_scheduler: bool = True) -> FastAPI:
    runtime = Runtime(settings, adapters)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        with run_scheduler(runtime) if has_scheduler else nullcontext():
            yield
        await runtime.close()

    app = FastAPI(
        title="Daymark",
        version=version("daymark"),
        lifespan=manage_lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The interactive pages load scripts from a CDN; server/openapi.json is the reference.
        openapi_url=None,
    )
    app.state.runtime = runtime
    app.add_middleware(RequestMiddleware)
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    serve_sockets(runtime, chat_sockets.socket_router, list_workplace_rooms)
    app.mount("/socket.io", socketio.ASGIApp(runtime.realtime.server))
    return app
