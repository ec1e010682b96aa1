"""The dev entry point: the real server on PostgreSQL, with a fake clock, email and push."""

import argparse
import asyncio
from datetime import datetime

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from daymark.app import create_app
from daymark.core.adapters import Adapters
from daymark.core.settings import Settings
from daymark.core.storage import ObjectMediaStorage
from dev.database import create_database, get_database_url
from dev.demo import load_demo_data
from dev.drop_database import delete_stored_data
from dev.fakes import FakeEmailSender, FakePushSender, FakeRunningClock
from dev.logins import DEMO_LOGINS
from dev.routes import create_dev_router
from dev.settings import create_dev_settings, get_media_directory


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-demo", action="store_true", help="load no demo data")
    parser.add_argument("--no-scheduler", action="store_true", help="run no job automatically")
    parser.add_argument("--reset", action="store_true", help="delete the stored data first")
    parser.add_argument("--now", type=datetime.fromisoformat, help="start the clock at this time")
    return parser.parse_args()


def create_dev_app(settings: Settings, clock: FakeRunningClock, *, has_scheduler: bool) -> FastAPI:
    email_sender = FakeEmailSender()
    push_sender = FakePushSender()
    media_storage = ObjectMediaStorage(settings.media_storage_url)
    adapters = Adapters(clock, email_sender, push_sender, media_storage)
    app = create_app(settings, adapters, has_scheduler=has_scheduler)
    app.include_router(create_dev_router(app.state.runtime, clock, email_sender, push_sender))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app


def run_dev_server() -> None:
    arguments = parse_arguments()
    database_url = get_database_url()
    if arguments.reset:
        delete_stored_data(database_url)
    create_database(database_url)
    settings = create_dev_settings(database_url, get_media_directory(database_url))
    clock = FakeRunningClock()
    clock.set(arguments.now)
    if not arguments.no_demo:
        asyncio.run(load_demo_data(settings, clock.now()))
        print("Test logins:")
        for login in DEMO_LOGINS:
            print(f"  {login.email:<18} {login.password}  {login.description}", flush=True)
    app = create_dev_app(settings, clock, has_scheduler=not arguments.no_scheduler)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    run_dev_server()
