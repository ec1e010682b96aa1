"""The HTML page on which a user without the app requests deletion by one-time code."""

from dataclasses import dataclass
from datetime import date
from functools import partial
from typing import Annotated, Literal

from babel.dates import format_date
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError
from sqlalchemy import select

from daymark.accounts.codes import consume_code, send_code
from daymark.accounts.dependencies import ClientIp, RequestLanguage
from daymark.accounts.models import User
from daymark.accounts.schemas import CodeRequest, CodeVerification
from daymark.core.context import Context, RequestContext
from daymark.core.errors import (
    ConflictError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from daymark.core.i18n import Language, translate
from daymark.privacy import deletion

TEMPLATES = Environment(
    loader=PackageLoader("daymark.privacy"), autoescape=True, undefined=StrictUndefined
)
HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

Action = Literal["send_code", "request", "cancel"]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@dataclass(frozen=True)
class PageRenderer:
    context: Context
    language: Language
    email: str = ""

    def translate(self, entry_name: str, /, **parameters: object) -> str:
        return translate(self.language, f"privacy.page.{entry_name}", **parameters)

    def format_date(self, day: date) -> str:
        return format_date(day, "long", self.language)

    def render(self, template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
        html = TEMPLATES.get_template(f"{template_name}.html").render(
            language=self.language,
            translate=self.translate,
            format_date=self.format_date,
            email=self.email,
            support_email=self.context.settings.support_email,
            **values,
        )
        return HTMLResponse(html, status_code, HEADERS)


@router.get("")
async def show_page(context: RequestContext, language: RequestLanguage) -> HTMLResponse:
    return PageRenderer(context, language).render("email_form", error=None)


@router.post("")
async def submit_form(
    context: RequestContext,
    language: RequestLanguage,
    client_ip: ClientIp,
    action: Annotated[Action, Form()] = "send_code",
    email: Annotated[str, Form()] = "",
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    page = PageRenderer(context, language, email)
    try:
        address = CodeRequest(email=email).email
    except ValidationError:
        return page.render("email_form", 422, error="invalid_email")
    if action == "send_code":
        return await submit_email(page, address, client_ip)
    try:
        await consume_code(context, address, CodeVerification(email=address, code=code).code)
    except (ValidationError, UnauthorizedError):
        return page.render("code_form", 422, error="invalid_code")
    return await apply_action(page, address, action)


async def submit_email(page: PageRenderer, address: str, client_ip: str) -> HTMLResponse:
    try:
        await send_code(page.context, address, client_ip, page.language)
    except RateLimitedError:
        await page.context.session.rollback()
        # An earlier code may still be valid, so the form that takes one is shown.
        return page.render("code_form", 429, error="rate_limited")
    except ServiceUnavailableError:
        return page.render("email_form", 503, error="email_unavailable")
    return page.render("code_form", error=None)


async def apply_action(page: PageRenderer, address: str, action: Action) -> HTMLResponse:
    """Only the verified owner of `address` learns whether it has an account."""
    context = page.context
    user = await context.session.scalar(select(User).where(User.email == address))
    render_notice = partial(page.render, "notice")
    if user is None:
        return render_notice(notice="no_account")
    if action == "cancel":
        await deletion.cancel_deletion(context, user)
        return render_notice(notice="cancelled")
    try:
        return page.render("requested", deletion=await deletion.request_deletion(context, user))
    except ConflictError:
        return page.render("blocked", 409, deletion=await deletion.get_deletion(context, user))
