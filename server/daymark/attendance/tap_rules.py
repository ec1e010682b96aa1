"""The rules that decide a tap's outcome. docs/time-and-pay.md gives the reasons."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from daymark.attendance.models import ConflictReason, EventType, Shift
from daymark.attendance.schemas import TapRequest

DOUBLE_TAP_WINDOW = timedelta(seconds=60)
MAX_SYNC_DELAY = timedelta(days=7)
# An earlier tap time comes from a clock that was reset, and no month of records could show it.
MIN_EFFECTIVE_TIME = datetime(2000, 1, 2, tzinfo=UTC)


@dataclass(frozen=True)
class Tap:
    request: TapRequest
    server_time: datetime

    @property
    def delay(self) -> timedelta:
        """Both times come from the phone's clock, so a constant error in it cancels."""
        return max(self.request.device_sent_time - self.request.device_time, timedelta())

    @property
    def effective_time(self) -> datetime:
        tap_time = self.server_time - self.delay
        return tap_time if tap_time >= MIN_EFFECTIVE_TIME else self.server_time


@dataclass(frozen=True)
class MemberState:
    """What a tap is checked against, read under the membership's lock."""

    latest_shift: Shift | None
    last_tap_time: datetime | None
    is_month_closed: bool
    is_active: bool
    is_account_locked: bool

    @property
    def open_shift(self) -> Shift | None:
        shift = self.latest_shift
        return shift if shift and shift.ended_at is None else None


def is_double_tap(tap: Tap, state: MemberState) -> bool:
    if state.last_tap_time is None:
        return False
    return abs(tap.effective_time - state.last_tap_time) <= DOUBLE_TAP_WINDOW


def is_overlapping(tap: Tap, latest_shift: Shift) -> bool:
    if latest_shift.ended_at is None:
        return tap.effective_time <= latest_shift.started_at
    return tap.effective_time < latest_shift.ended_at


def find_conflict_reason(tap: Tap, state: MemberState) -> ConflictReason | None:
    if not state.is_active:
        return ConflictReason.MEMBERSHIP_INACTIVE
    if state.is_account_locked:
        return ConflictReason.ACCOUNT_LOCKED
    if tap.delay > MAX_SYNC_DELAY:
        return ConflictReason.DELAY_EXCEEDED
    # Ending a shift changes the month of its start, which cannot close while the shift is open.
    if state.is_month_closed and state.open_shift is None:
        return ConflictReason.MONTH_CLOSED
    if state.last_tap_time and tap.effective_time < state.last_tap_time:
        return ConflictReason.OUT_OF_ORDER
    if tap.request.expected_type is not (EventType.OUT if state.open_shift else EventType.IN):
        return ConflictReason.TYPE_MISMATCH
    if state.latest_shift and is_overlapping(tap, state.latest_shift):
        return ConflictReason.SHIFT_OVERLAP
    return None
