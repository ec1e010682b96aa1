"""Signing. The PDF is made without a lock; one transaction then stores all of it or nothing."""

import hashlib
from collections.abc import Awaitable, Callable

from daymark.accounts.models import User
from daymark.contracts.access import ContractAccess, lock_contract, require_awaiting, require_worker
from daymark.contracts.changes import notify_admins, record_status_change
from daymark.contracts.errors import ContractErrorCode
from daymark.contracts.models import Contract, ContractStatus
from daymark.contracts.pdf.content import PdfContent
from daymark.contracts.pdf.wording import Wording, build_content
from daymark.contracts.schemas import ContractSigning
from daymark.contracts.signature_image import extract_signature
from daymark.core.context import Context
from daymark.core.errors import ConflictError, NotFoundError, RuleViolationError
from daymark.media.deletion import delete_files
from daymark.media.images import run_image_task
from daymark.media.scopes import AccessScope
from daymark.media.service import attach_upload, get_readable_file, read_file, store_file
from daymark.notifications.contents import ContractSigned
from daymark.workplaces.closed_months import get_first_open_day
from daymark.workplaces.models import AuditAction, RateSource
from daymark.workplaces.rates import list_rates, remove_rate, set_rate

PdfRenderer = Callable[[PdfContent, bytes], Awaitable[bytes]]


def require_signable(contract: Contract, signing: ContractSigning) -> None:
    require_awaiting(contract)
    if signing.terms_hash != contract.terms_hash:
        raise ConflictError(
            ContractErrorCode.TERMS_HASH_MISMATCH,
            f"termsHash ({signing.terms_hash}) differs from the contract's ({contract.terms_hash})",
            field="termsHash",
        )
    if not signing.has_consented:
        raise RuleViolationError(
            ContractErrorCode.CONSENT_REQUIRED, "hasConsented must be true", field="hasConsented"
        )


async def apply_contract_rate(context: Context, access: ContractAccess) -> None:
    """Set the contract's rate, and remove each rate of an earlier version that would replace it."""
    contract, worker = access.contract, access.subject
    today = worker.workplace.get_local_date(context.now)
    effective_date = max(
        contract.start_date, await get_first_open_day(context, worker.workplace_id)
    )
    for rate in await list_rates(context, worker):
        is_later = rate.effective_date > min(today, effective_date)
        if rate.source is RateSource.CONTRACT and is_later:
            await remove_rate(
                context, actor=worker, subject=worker, rate=rate, source=RateSource.CONTRACT
            )
    await set_rate(
        context,
        actor=worker,
        subject=worker,
        hourly_rate=contract.hourly_rate,
        effective_date=effective_date,
        source=RateSource.CONTRACT,
    )


async def load_signature(context: Context, signer: User, signing: ContractSigning) -> bytes:
    """Return the signature's ink as a PNG. Commits, which releases the database connection."""
    upload = await get_readable_file(context, signer, signing.signature_key)
    if upload.uploader_id != signer.id:
        raise NotFoundError("upload", upload.key)
    await context.commit()
    return await run_image_task(extract_signature, await read_file(context, upload))


async def sign_contract(
    context: Context,
    signer: User,
    access: ContractAccess,
    signing: ContractSigning,
    render_pdf: PdfRenderer,
) -> None:
    """A repeat with the same `signature_key` succeeds and changes nothing."""
    contract, worker = access.contract, access.subject
    require_worker(access)
    if contract.signature_key == signing.signature_key:
        return
    require_signable(contract, signing)

    signature_png = await load_signature(context, signer, signing)
    wording = Wording(signer.language, worker.workplace)
    content = build_content(wording, contract, signer.email, context.now)
    pdf = await render_pdf(content, signature_png)
    scope = AccessScope.for_member_and_admins(worker)
    file_name = wording.format_value(
        "file_name", version=contract.version, name=contract.worker_name
    )
    pdf_file = await store_file(
        context, pdf, content_type="application/pdf", file_name=file_name, scope=scope
    )

    # Another request may have signed, superseded or withdrawn the contract in the meantime.
    await lock_contract(context, access)
    if contract.signature_key == signing.signature_key:
        await delete_files(context, [pdf_file.key])
        return
    require_worker(access)
    require_awaiting(contract)
    await attach_upload(context, signer, signing.signature_key, scope)
    contract.signature_key = signing.signature_key
    contract.pdf_key = pdf_file.key
    contract.pdf_hash = hashlib.sha256(pdf).hexdigest()
    contract.signed_at = context.now
    contract.first_viewed_at = contract.first_viewed_at or context.now
    record_status_change(context, access, ContractStatus.SIGNED, AuditAction.CONTRACT_SIGNED)
    await apply_contract_rate(context, access)
    await notify_admins(context, access, ContractSigned)
