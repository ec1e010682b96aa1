"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ko", "es", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "workplaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=False),
        sa.Column("night_start", sa.Time(), nullable=False),
        sa.Column("night_end", sa.Time(), nullable=False),
        sa.Column("overtime_threshold_minutes", sa.Integer(), nullable=False),
        sa.Column("week_start_day", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workplaces")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_workplaces_invite_code")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "closed_months",
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("night_start", sa.Time(), nullable=False),
        sa.Column("night_end", sa.Time(), nullable=False),
        sa.Column("overtime_threshold_minutes", sa.Integer(), nullable=False),
        sa.Column("week_start_day", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_closed_months_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workplace_id", "first_day", name=op.f("pk_closed_months")),
    )
    op.create_table(
        "disabled_notification_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "messages",
                "corrections",
                "contracts",
                "documents",
                "payroll",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_disabled_notification_categories_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "category", name=op.f("pk_disabled_notification_categories")
        ),
    )
    op.create_table(
        "document_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "general",
                "identity",
                "permit",
                "health",
                "bank",
                "certificate",
                name="documenticon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("renewal_days", sa.Integer(), nullable=True),
        sa.Column("reminder_lead_days", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_document_types_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_types")),
    )
    op.create_index(
        op.f("ix_document_types_workplace_id"), "document_types", ["workplace_id"], unique=False
    )
    op.create_table(
        "food_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("casefolded_label", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_food_options_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_food_options")),
        sa.UniqueConstraint(
            "user_id", "casefolded_label", name=op.f("uq_food_options_user_id_casefolded_label")
        ),
    )
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bug", "account", "other", name="inquirycategory", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inquiries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_inquiries_user_id_idempotency_key")
        ),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("worker", "admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_creator", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_memberships_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "user_id", "workplace_id", name=op.f("uq_memberships_user_id_workplace_id")
        ),
    )
    op.create_index(
        op.f("ix_memberships_workplace_id"), "memberships", ["workplace_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "member_joined",
                "member_left",
                "member_deactivated",
                "member_reactivated",
                "role_changed",
                "rate_set",
                "rate_removed",
                "correction_requested",
                "correction_withdrawn",
                "correction_approved",
                "correction_rejected",
                "contract_sent",
                "contract_withdrawn",
                "contract_signed",
                "month_closed",
                "month_reopened",
                "settings_changed",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("before", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["memberships.id"],
            name=op.f("fk_audit_entries_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["memberships.id"],
            name=op.f("fk_audit_entries_subject_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_audit_entries_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_workplace_id_created_at_id"),
        "audit_entries",
        ["workplace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_table(
        "document_exemptions",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_document_exemptions_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["type_id"],
            ["document_types.id"],
            name=op.f("fk_document_exemptions_type_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "type_id", name=op.f("pk_document_exemptions")),
    )
    op.create_index(
        op.f("ix_document_exemptions_type_id"), "document_exemptions", ["type_id"], unique=False
    )
    op.create_table(
        "hourly_rates",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("hourly_rate", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("admin", "contract", name="ratesource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_hourly_rates_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "effective_date", name=op.f("pk_hourly_rates")),
    )
    op.create_table(
        "media_files",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "audience",
            sa.Enum(
                "workplace",
                "member_pair",
                "member_and_admins",
                name="audience",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("workplace_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("second_membership_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_media_files_membership_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["second_membership_id"],
            ["memberships.id"],
            name=op.f("fk_media_files_second_membership_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_media_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_media_files_workplace_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_expires_at"), "media_files", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_media_files_membership_id"), "media_files", ["membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_media_files_second_membership_id"),
        "media_files",
        ["second_membership_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_media_files_uploader_id"), "media_files", ["uploader_id"], unique=False
    )
    op.create_index(
        op.f("ix_media_files_workplace_id"), "media_files", ["workplace_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "chat_message",
                "correction_requested",
                "correction_filed",
                "correction_approved",
                "correction_rejected",
                "tap_conflict",
                "member_tap_conflict",
                "contract_sent",
                "contract_proposal",
                "contract_signed",
                "contract_withdrawn",
                "document_expiring",
                "document_expires_today",
                "document_expired",
                "document_resubmission_requested",
                "month_closed",
                "month_reopened",
                "inquiry_answered",
                "member_export_ready",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["memberships.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["memberships.id"],
            name=op.f("fk_notifications_subject_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id"), "notifications", ["recipient_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_sequence_number"),
        "notifications",
        ["user_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "overtime_carryovers",
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_overtime_carryovers_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id", "first_day"],
            ["closed_months.workplace_id", "closed_months.first_day"],
            name=op.f("fk_overtime_carryovers_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workplace_id", "first_day", "membership_id", name=op.f("pk_overtime_carryovers")
        ),
    )
    op.create_index(
        op.f("ix_overtime_carryovers_membership_id"),
        "overtime_carryovers",
        ["membership_id"],
        unique=False,
    )
    op.create_table(
        "rejected_taps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("in", "out", name="eventtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "conflict_reason",
            sa.Enum(
                "membership_inactive",
                "account_locked",
                "delay_exceeded",
                "month_closed",
                "out_of_order",
                "type_mismatch",
                "shift_overlap",
                name="conflictreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_rejected_taps_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"],
            ["memberships.id"],
            name=op.f("fk_rejected_taps_resolved_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rejected_taps")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_rejected_taps_membership_id_idempotency_key"),
        ),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_recorded_offline", sa.Boolean(), nullable=False),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("corrected_by", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("membership_id"), "="),
            (sa.text("tstzrange(started_at, ended_at)"), "&&"),
            where=sa.text("voided_at IS NULL"),
            using="gist",
            name="ex_shifts_no_overlap",
        ),
        sa.CheckConstraint("ended_at > started_at", name=op.f("ck_shifts_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["corrected_by"],
            ["memberships.id"],
            name=op.f("fk_shifts_corrected_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_shifts_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_membership_id_started_at"),
        "shifts",
        ["membership_id", "started_at"],
        unique=False,
    )
    op.create_index(
        "ix_shifts_unsettled",
        "shifts",
        ["membership_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL OR is_flagged"),
    )
    op.create_table(
        "submitted_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("is_expiry_derived", sa.Boolean(), nullable=False),
        sa.Column("resubmission_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_submitted_documents_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["type_id"],
            ["document_types.id"],
            name=op.f("fk_submitted_documents_type_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submitted_documents")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_submitted_documents_membership_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_submitted_documents_type_id"), "submitted_documents", ["type_id"], unique=False
    )
    op.create_index(
        "uq_submitted_documents_current",
        "submitted_documents",
        ["type_id", "membership_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("first_member_id", sa.Uuid(), nullable=True),
        sa.Column("second_member_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "first_member_id < second_member_id", name=op.f("ck_threads_member_order")
        ),
        sa.ForeignKeyConstraint(
            ["first_member_id"],
            ["memberships.id"],
            name=op.f("fk_threads_first_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["second_member_id"],
            ["memberships.id"],
            name=op.f("fk_threads_second_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_threads_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "first_member_id",
            "second_member_id",
            name=op.f("uq_threads_first_member_id_second_member_id"),
        ),
    )
    op.create_index(
        op.f("ix_threads_second_member_id"), "threads", ["second_member_id"], unique=False
    )
    op.create_index(
        "uq_threads_channel",
        "threads",
        ["workplace_id"],
        unique=True,
        postgresql_where=sa.text("first_member_id IS NULL"),
    )
    op.create_table(
        "attendance_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("in", "out", name="eventtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("tap", "correction", name="eventsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_attendance_events_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shifts.id"],
            name=op.f("fk_attendance_events_shift_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_events")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_attendance_events_membership_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_attendance_events_membership_id_source_effective_time"),
        "attendance_events",
        ["membership_id", "source", "effective_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_events_shift_id"), "attendance_events", ["shift_id"], unique=False
    )
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "awaiting_worker",
                "signed",
                "superseded",
                "withdrawn",
                name="contractstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("employer_name", sa.Text(), nullable=False),
        sa.Column("worker_name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_digits", sa.Integer(), nullable=False),
        sa.Column("hourly_rate", sa.Integer(), nullable=False),
        sa.Column("weekly_hours", sa.Double(), nullable=False),
        sa.Column("duties", sa.Text(), nullable=False),
        sa.Column("special_terms", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("terms_hash", sa.Text(), nullable=True),
        sa.Column("sent_by", sa.Uuid(), nullable=True),
        sa.Column("sent_by_name", sa.Text(), nullable=True),
        sa.Column("signature_key", sa.Uuid(), nullable=True),
        sa.Column("pdf_key", sa.Uuid(), nullable=True),
        sa.Column("pdf_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_contracts_date_order")),
        sa.CheckConstraint(
            "num_nulls(signed_at, signature_key, pdf_key, pdf_hash) IN (0, 4)",
            name=op.f("ck_contracts_complete_signature"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_contracts_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["pdf_key"], ["media_files.key"], name=op.f("fk_contracts_pdf_key")
        ),
        sa.ForeignKeyConstraint(
            ["sent_by"], ["memberships.id"], name=op.f("fk_contracts_sent_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["signature_key"], ["media_files.key"], name=op.f("fk_contracts_signature_key")
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_contracts_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_contracts_membership_id_idempotency_key"),
        ),
    )
    op.create_index(op.f("ix_contracts_pdf_key"), "contracts", ["pdf_key"], unique=False)
    op.create_index(
        op.f("ix_contracts_signature_key"), "contracts", ["signature_key"], unique=False
    )
    op.create_index(
        op.f("ix_contracts_workplace_id_updated_at"),
        "contracts",
        ["workplace_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        "uq_contracts_current_version",
        "contracts",
        ["membership_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('awaiting_worker', 'signed')"),
    )
    op.create_index(
        "uq_contracts_sent_version",
        "contracts",
        ["membership_id", "version"],
        unique=True,
        postgresql_where=sa.text("sent_at IS NOT NULL"),
    )
    op.create_table(
        "correction_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workplace_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("edit", "add", "void", name="correctiontype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="correctionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("original_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("original_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_shift_open", sa.Boolean(), nullable=False),
        sa.Column("proposed_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("proposed_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("conflict_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "proposed_end > proposed_start", name=op.f("ck_correction_requests_ends_after_start")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_correction_requests_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"],
            ["memberships.id"],
            name=op.f("fk_correction_requests_requested_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["memberships.id"],
            name=op.f("fk_correction_requests_reviewer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shifts.id"],
            name=op.f("fk_correction_requests_shift_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workplace_id"],
            ["workplaces.id"],
            name=op.f("fk_correction_requests_workplace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_correction_requests")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_correction_requests_membership_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_correction_requests_shift_id"), "correction_requests", ["shift_id"], unique=False
    )
    op.create_index(
        op.f("ix_correction_requests_workplace_id_decided_at_id"),
        "correction_requests",
        ["workplace_id", "decided_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_correction_requests_pending_shift",
        "correction_requests",
        ["shift_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "document_pages",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["submitted_documents.id"],
            name=op.f("fk_document_pages_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_key"],
            ["media_files.key"],
            name=op.f("fk_document_pages_media_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "page_index", name=op.f("pk_document_pages")),
    )
    op.create_index(
        op.f("ix_document_pages_media_key"), "document_pages", ["media_key"], unique=False
    )
    op.create_table(
        "document_reminders",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("lead_date", "expiry_day", name="remindertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["submitted_documents.id"],
            name=op.f("fk_document_reminders_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "document_id", "type", "expiry_date", name=op.f("pk_document_reminders")
        ),
    )
    op.create_index(
        "ix_document_reminders_unemailed",
        "document_reminders",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("emailed_at IS NULL"),
    )
    op.create_table(
        "member_exports",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("last_audit_entry_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media_files.key"], name=op.f("fk_member_exports_media_key")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_member_exports_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_member_exports")),
    )
    op.create_index(
        op.f("ix_member_exports_media_key"), "member_exports", ["media_key"], unique=False
    )
    op.create_index(
        op.f("ix_member_exports_purge_at"), "member_exports", ["purge_at"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("photo_aspect_ratio", sa.Double(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "deleted_by",
            sa.Enum("sender", "admin", name="deletedby", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["messages.id"], name=op.f("fk_messages_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["memberships.id"],
            name=op.f("fk_messages_sender_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id", "idempotency_key", name=op.f("uq_messages_sender_id_idempotency_key")
        ),
        sa.UniqueConstraint(
            "thread_id", "sequence_number", name=op.f("uq_messages_thread_id_sequence_number")
        ),
    )
    op.create_index(
        "ix_messages_comments",
        "messages",
        ["parent_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_sender",
        "messages",
        ["sender_id", "thread_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_messages_tombstones",
        "messages",
        ["thread_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("deleted_by IS NOT NULL"),
    )
    op.create_table(
        "thread_subscriptions",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("joined_sequence_number", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_thread_subscriptions_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_subscriptions_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "thread_id", name=op.f("pk_thread_subscriptions")),
    )
    op.create_index(
        op.f("ix_thread_subscriptions_thread_id"),
        "thread_subscriptions",
        ["thread_id"],
        unique=False,
    )
    op.create_table(
        "contract_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("special_term", "change", name="proposaltype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_contract_proposals_contract_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_proposals")),
        sa.UniqueConstraint(
            "contract_id",
            "idempotency_key",
            name=op.f("uq_contract_proposals_contract_id_idempotency_key"),
        ),
    )


def downgrade() -> None:
    op.drop_table("contract_proposals")
    op.drop_index(op.f("ix_thread_subscriptions_thread_id"), table_name="thread_subscriptions")
    op.drop_table("thread_subscriptions")
    op.drop_index(
        "ix_messages_tombstones",
        table_name="messages",
        postgresql_where=sa.text("deleted_by IS NOT NULL"),
    )
    op.drop_index("ix_messages_sender", table_name="messages")
    op.drop_index(
        "ix_messages_comments",
        table_name="messages",
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_member_exports_purge_at"), table_name="member_exports")
    op.drop_index(op.f("ix_member_exports_media_key"), table_name="member_exports")
    op.drop_table("member_exports")
    op.drop_index(
        "ix_document_reminders_unemailed",
        table_name="document_reminders",
        postgresql_where=sa.text("emailed_at IS NULL"),
    )
    op.drop_table("document_reminders")
    op.drop_index(op.f("ix_document_pages_media_key"), table_name="document_pages")
    op.drop_table("document_pages")
    op.drop_index(
        "uq_correction_requests_pending_shift",
        table_name="correction_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_correction_requests_workplace_id_decided_at_id"), table_name="correction_requests"
    )
    op.drop_index(op.f("ix_correction_requests_shift_id"), table_name="correction_requests")
    op.drop_table("correction_requests")
    op.drop_index(
        "uq_contracts_sent_version",
        table_name="contracts",
        postgresql_where=sa.text("sent_at IS NOT NULL"),
    )
    op.drop_index(
        "uq_contracts_current_version",
        table_name="contracts",
        postgresql_where=sa.text("status IN ('awaiting_worker', 'signed')"),
    )
    op.drop_index(op.f("ix_contracts_workplace_id_updated_at"), table_name="contracts")
    op.drop_index(op.f("ix_contracts_signature_key"), table_name="contracts")
    op.drop_index(op.f("ix_contracts_pdf_key"), table_name="contracts")
    op.drop_table("contracts")
    op.drop_index(op.f("ix_attendance_events_shift_id"), table_name="attendance_events")
    op.drop_index(
        op.f("ix_attendance_events_membership_id_source_effective_time"),
        table_name="attendance_events",
    )
    op.drop_table("attendance_events")
    op.drop_index(
        "uq_threads_channel",
        table_name="threads",
        postgresql_where=sa.text("first_member_id IS NULL"),
    )
    op.drop_index(op.f("ix_threads_second_member_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(
        "uq_submitted_documents_current",
        table_name="submitted_documents",
        postgresql_where=sa.text("is_current"),
    )
    op.drop_index(op.f("ix_submitted_documents_type_id"), table_name="submitted_documents")
    op.drop_table("submitted_documents")
    op.drop_index(
        "ix_shifts_unsettled",
        table_name="shifts",
        postgresql_where=sa.text("ended_at IS NULL OR is_flagged"),
    )
    op.drop_index(op.f("ix_shifts_membership_id_started_at"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_table("rejected_taps")
    op.drop_index(op.f("ix_overtime_carryovers_membership_id"), table_name="overtime_carryovers")
    op.drop_table("overtime_carryovers")
    op.drop_index(
        op.f("ix_notifications_user_id_created_at_sequence_number"), table_name="notifications"
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_subject_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_recipient_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_files_workplace_id"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_uploader_id"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_second_membership_id"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_membership_id"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_expires_at"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_table("hourly_rates")
    op.drop_index(op.f("ix_document_exemptions_type_id"), table_name="document_exemptions")
    op.drop_table("document_exemptions")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_audit_entries_workplace_id_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_memberships_workplace_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("inquiries")
    op.drop_table("food_options")
    op.drop_index(op.f("ix_document_types_workplace_id"), table_name="document_types")
    op.drop_table("document_types")
    op.drop_table("disabled_notification_categories")
    op.drop_table("closed_months")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("workplaces")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("one_time_codes")
