from daymark.core.context import Context
from daymark.workplaces.models import Membership
from daymark.workplaces.rooms import list_member_rooms


def publish_attendance_change(context: Context, member: Membership) -> None:
    context.publish_change(list_member_rooms(member), "attendance", "payroll")
