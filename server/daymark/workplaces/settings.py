from pydantic.alias_generators import to_camel

from daymark.core.context import Context
from daymark.core.errors import ConflictError, RuleViolationError
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.locks import lock_workplace
from daymark.workplaces.models import AuditAction, Membership
from daymark.workplaces.rooms import get_workplace_room
from daymark.workplaces.schemas import WorkplaceSettings

# A change of these would move recorded shifts to other days, or reprice them.
SETTINGS_FIXED_BY_SHIFTS = ("time_zone", "currency")


async def update_settings(
    context: Context, admin: Membership, settings: WorkplaceSettings, *, has_shifts: bool
) -> None:
    workplace = admin.workplace
    await lock_workplace(context, workplace)
    changes = {
        name: value
        for name, value in settings.model_dump(by_alias=False, exclude_none=True).items()
        if value != getattr(workplace, name)
    }
    if not changes:
        return
    for name in SETTINGS_FIXED_BY_SHIFTS:
        if has_shifts and name in changes:
            raise ConflictError(
                WorkplaceErrorCode.WORKPLACE_HAS_SHIFTS,
                f"{to_camel(name)} cannot change because workplace {workplace.id} has shifts",
                field=to_camel(name),
            )
    record_audit_entry(
        context,
        AuditAction.SETTINGS_CHANGED,
        actor=admin,
        subject=None,
        before={to_camel(name): getattr(workplace, name) for name in changes},
        after={to_camel(name): value for name, value in changes.items()},
    )
    for name, value in changes.items():
        setattr(workplace, name, value)
    if workplace.night_start == workplace.night_end:
        raise RuleViolationError(
            WorkplaceErrorCode.NIGHT_HOURS_EMPTY,
            f"nightEnd ({workplace.night_end}) must differ from nightStart",
            field="nightEnd",
        )
    context.publish_change(
        [get_workplace_room(workplace.id)], "me", "memberships", "attendance", "chat", "payroll"
    )
