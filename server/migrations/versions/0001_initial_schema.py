"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_profile_complete", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("avatar_filename", sa.Text(), nullable=True),
        sa.Column("games", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ja", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "games_visibility",
            sa.Enum(
                "public",
                "participants",
                "hidden",
                name="profilevisibility",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "stats_visibility",
            sa.Enum(
                "public",
                "participants",
                "hidden",
                name="profilevisibility",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("muted_notification_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title_code", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("platforms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ranks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "achievements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_achievements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "code", name=op.f("pk_achievements")),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"], ["users.id"], name=op.f("fk_blocks_blocked_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_blocks_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "organizer_id", "blocked_user_id", name=op.f("uq_blocks_organizer_id_blocked_user_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "event_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("settings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("end_offset_minutes", sa.Integer(), nullable=True),
        sa.Column("check_in_offset_minutes", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_event_templates_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_templates")),
        sa.UniqueConstraint("owner_id", "name", name=op.f("uq_event_templates_owner_id_name")),
    )
    op.create_table(
        "mutes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["muted_user_id"], ["users.id"], name=op.f("fk_mutes_muted_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mutes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "muted_user_id", name=op.f("pk_mutes")),
    )
    op.create_index(op.f("ix_mutes_muted_user_id"), "mutes", ["muted_user_id"], unique=False)
    op.create_table(
        "provider_attempts",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("pkce_verifier", sa.Text(), nullable=False),
        sa.Column("app_verifier_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ja", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_provider_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_provider_attempts")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_provider_attempts_code_hash")),
    )
    op.create_table(
        "provider_identities",
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_provider_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("pk_provider_identities")),
    )
    op.create_index(
        op.f("ix_provider_identities_user_id"), "provider_identities", ["user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "ongoing",
                "completed",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("game_title", sa.Text(), nullable=False),
        sa.Column("custom_game", sa.Boolean(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_ngrams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_onsite", sa.Boolean(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column(
            "recurrence",
            sa.Enum("none", "weekly", "monthly", name="recurrence", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("series_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_next_occurrence", sa.Boolean(), nullable=False),
        sa.Column("ranks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_rank", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("platform", sa.Text(), nullable=True),
        sa.Column("max_participants", sa.Integer(), nullable=True),
        sa.Column("team_size", sa.Integer(), nullable=False),
        sa.Column("auto_approve", sa.Boolean(), nullable=False),
        sa.Column("rewards", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "format",
            sa.Enum(
                "single_elim",
                "double_elim",
                "league",
                "swiss",
                "meetup",
                name="eventformat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("best_of", sa.Integer(), nullable=True),
        sa.Column("final_best_of", sa.Integer(), nullable=True),
        sa.Column("allows_player_reports", sa.Boolean(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum(
                "public", "private", "invite", name="eventvisibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("has_public_results", sa.Boolean(), nullable=False),
        sa.Column("stream_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("chat_server_url", sa.Text(), nullable=True),
        sa.Column("approved_count", sa.Integer(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "approved_count BETWEEN 0 AND max_participants", name=op.f("ck_events_capacity")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_events_owner_id")),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["event_templates.id"],
            name=op.f("fk_events_template_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint(
            "owner_id", "idempotency_key", name=op.f("uq_events_owner_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_events_listed",
        "events",
        ["start_at", "id", "end_at"],
        unique=False,
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted"
        ),
    )
    op.create_index(
        "ix_events_listed_min_rank",
        "events",
        [sa.literal_column("lower(min_rank)"), "start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND min_rank IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_events_listed_platform",
        "events",
        [sa.literal_column("lower(platform)"), "start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND platform IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_events_listed_region",
        "events",
        [sa.literal_column("lower(region)"), "start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND region IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_events_listed_teams",
        "events",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND team_size > 1"
        ),
    )
    op.create_index(
        "ix_events_search_ngrams",
        "events",
        ["search_ngrams"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted"
        ),
    )
    op.create_index(op.f("ix_events_series_id"), "events", ["series_id"], unique=False)
    op.create_index(
        "ix_events_series_tail",
        "events",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text(
            "recurrence <> 'none' AND NOT has_next_occurrence AND status <> 'draft'"
        ),
    )
    op.create_index("ix_events_status_start_at", "events", ["status", "start_at"], unique=False)
    op.create_index(op.f("ix_events_template_id"), "events", ["template_id"], unique=False)
    op.create_table(
        "brackets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("advance_count", sa.Integer(), nullable=False),
        sa.Column("round_count", sa.Integer(), nullable=True),
        sa.Column("tie_order", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_brackets_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brackets")),
        sa.UniqueConstraint("event_id", "index", name=op.f("uq_brackets_event_id_index")),
        sa.UniqueConstraint("id", "event_id", name=op.f("uq_brackets_id_event_id")),
    )
    op.create_table(
        "event_organizers",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_event_organizers_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_organizers_user_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_organizers")),
    )
    op.create_index(
        op.f("ix_event_organizers_user_id"), "event_organizers", ["user_id"], unique=False
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_groups_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("event_id", "index", name=op.f("uq_groups_event_id_index")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "entry_approved",
                "entry_waitlisted",
                "entry_promoted",
                "entry_reserve",
                "entry_rejected",
                "entry_removed",
                "event_rescheduled",
                "event_cancelled",
                "organizer_added",
                "reminder",
                "match_live",
                "score_reported",
                "score_disputed",
                "message_received",
                "report_received",
                "report_updated",
                "achievement_earned",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_notifications_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_email_queue",
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_event_id"), "notifications", ["event_id"], unique=False)
    op.create_index(
        "ix_notifications_inbox", "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        "uq_notifications_reminder",
        "notifications",
        ["event_id", "user_id", "reminder_due_at"],
        unique=True,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_table(
        "organizer_invitations",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_organizer_invitations_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_organizer_invitations")),
    )
    op.create_index(
        op.f("ix_organizer_invitations_event_id"),
        "organizer_invitations",
        ["event_id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "cheating",
                "harassment",
                "rules",
                "other",
                name="reportcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_filenames", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("message_body", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "reviewing",
                "resolved",
                "dismissed",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("organizer_note", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("is_for_operator", sa.Boolean(), nullable=False),
        sa.Column("operator_emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_reports_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "idempotency_key", name=op.f("uq_reports_reporter_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_reports_event_order", "reports", ["event_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_reports_not_emailed",
        "reports",
        ["status"],
        unique=False,
        postgresql_where=sa.text("operator_emailed_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_target_user_id"), "reports", ["target_user_id"], unique=False)
    op.create_table(
        "revision_floors",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_revision_floors_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_revision_floors")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_teams_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_index(op.f("ix_teams_event_id"), "teams", ["event_id"], unique=False)
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("is_captain", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "waitlisted",
                "rejected",
                "withdrawn",
                "removed",
                name="entrystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("check_in_token", sa.Text(), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(user_id IS NULL) <> (guest_name IS NULL)", name=op.f("ck_entries_user_or_guest")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_entries_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_entries_team_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entries")),
        sa.UniqueConstraint("check_in_token", name=op.f("uq_entries_check_in_token")),
    )
    op.create_index(
        "ix_entries_checked_in",
        "entries",
        ["event_id", "status", "id"],
        unique=False,
        postgresql_where=sa.text("checked_in_at IS NOT NULL"),
    )
    op.create_index(
        "ix_entries_pending",
        "entries",
        ["event_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_entries_registration_order", "entries", ["event_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_entries_team_id"), "entries", ["team_id"], unique=False)
    op.create_index("ix_entries_user_event", "entries", ["user_id", "event_id"], unique=False)
    op.create_index(
        "uq_entries_current_entry",
        "entries",
        ["event_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'withdrawn'"),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("participant_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(organizer_id IS NULL) = (participant_id IS NULL)", name=op.f("ck_threads_direct_pair")
        ),
        sa.CheckConstraint(
            "num_nonnulls(participant_id, team_id, group_id) = 1", name=op.f("ck_threads_one_kind")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_threads_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_threads_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_threads_organizer_id")
        ),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["users.id"], name=op.f("fk_threads_participant_id")
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_threads_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "event_id",
            "organizer_id",
            "participant_id",
            name=op.f("uq_threads_event_id_organizer_id_participant_id"),
        ),
        sa.UniqueConstraint("group_id", name=op.f("uq_threads_group_id")),
        sa.UniqueConstraint("team_id", name=op.f("uq_threads_team_id")),
    )
    op.create_index(op.f("ix_threads_organizer_id"), "threads", ["organizer_id"], unique=False)
    op.create_index(op.f("ix_threads_participant_id"), "threads", ["participant_id"], unique=False)
    op.create_table(
        "competitors",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("bracket_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), server_default="active", nullable=False),
        sa.Column("can_qualify", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("placing", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["bracket_id", "event_id"],
            ["brackets.id", "brackets.event_id"],
            name=op.f("fk_competitors_bracket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["entry_id"], ["entries.id"], name=op.f("fk_competitors_entry_id")),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_competitors_team_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitors")),
        sa.UniqueConstraint("entry_id", name=op.f("uq_competitors_entry_id")),
    )
    op.create_index(op.f("ix_competitors_bracket_id"), "competitors", ["bracket_id"], unique=False)
    op.create_index(op.f("ix_competitors_event_id"), "competitors", ["event_id"], unique=False)
    op.create_table(
        "group_members",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_group_members_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entry_id", name=op.f("pk_group_members")),
    )
    op.create_index(op.f("ix_group_members_group_id"), "group_members", ["group_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "idempotency_key",
            name=op.f("uq_messages_sender_id_thread_id_idempotency_key"),
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_table(
        "read_marks",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_read_marks_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_marks_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_read_marks")),
    )
    op.create_index(op.f("ix_read_marks_user_id"), "read_marks", ["user_id"], unique=False)
    op.create_table(
        "competitor_members",
        sa.Column("competitor_id", sa.BigInteger(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("has_left", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_competitor_members_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_competitor_members_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_competitor_members_user_id")
        ),
        sa.PrimaryKeyConstraint("competitor_id", "entry_id", name=op.f("pk_competitor_members")),
    )
    op.create_index(
        op.f("ix_competitor_members_entry_id"), "competitor_members", ["entry_id"], unique=False
    )
    op.create_index(
        op.f("ix_competitor_members_user_id"), "competitor_members", ["user_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("bracket_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("loser_placing", sa.Integer(), nullable=True),
        sa.Column("best_of", sa.Integer(), nullable=True),
        sa.Column("allows_draw", sa.Boolean(), nullable=False),
        sa.Column("source_a_kind", sa.Text(), nullable=False),
        sa.Column("source_a_reference", sa.BigInteger(), nullable=False),
        sa.Column("source_a_rank", sa.Integer(), nullable=False),
        sa.Column("source_b_kind", sa.Text(), nullable=False),
        sa.Column("source_b_reference", sa.BigInteger(), nullable=False),
        sa.Column("source_b_rank", sa.Integer(), nullable=False),
        sa.Column("competitor_a_id", sa.BigInteger(), nullable=True),
        sa.Column("competitor_b_id", sa.BigInteger(), nullable=True),
        sa.Column("bye_side", sa.Text(), nullable=True),
        sa.Column("score_a", sa.Integer(), nullable=True),
        sa.Column("score_b", sa.Integer(), nullable=True),
        sa.Column("forfeit_side", sa.Text(), nullable=True),
        sa.Column("is_automatic_forfeit", sa.Boolean(), nullable=False),
        sa.Column("winner", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("station", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reporting_side", sa.Text(), nullable=True),
        sa.Column("reported_score_a", sa.Integer(), nullable=True),
        sa.Column("reported_score_b", sa.Integer(), nullable=True),
        sa.Column("is_disputed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("allows_draw OR winner <> 'draw'", name=op.f("ck_matches_draw")),
        sa.CheckConstraint(
            "(score_a IS NULL) = (score_b IS NULL)", name=op.f("ck_matches_both_scores")
        ),
        sa.CheckConstraint(
            "competitor_a_id <> competitor_b_id", name=op.f("ck_matches_distinct_sides")
        ),
        sa.CheckConstraint(
            "score_a BETWEEN 0 AND 999 AND score_b BETWEEN 0 AND 999",
            name=op.f("ck_matches_scores"),
        ),
        sa.CheckConstraint(
            "score_a IS NULL OR forfeit_side IS NULL", name=op.f("ck_matches_score_or_forfeit")
        ),
        sa.ForeignKeyConstraint(
            ["bracket_id", "event_id"],
            ["brackets.id", "brackets.event_id"],
            name=op.f("fk_matches_bracket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["competitor_a_id"],
            ["competitors.id"],
            name=op.f("fk_matches_competitor_a_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["competitor_b_id"],
            ["competitors.id"],
            name=op.f("fk_matches_competitor_b_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("bracket_id", "number", name=op.f("uq_matches_bracket_id_number")),
    )
    op.create_index(
        op.f("ix_matches_competitor_a_id"), "matches", ["competitor_a_id"], unique=False
    )
    op.create_index(
        op.f("ix_matches_competitor_b_id"), "matches", ["competitor_b_id"], unique=False
    )
    op.create_index(op.f("ix_matches_event_id"), "matches", ["event_id"], unique=False)
    op.create_index(
        "ix_matches_unscored",
        "matches",
        ["event_id"],
        unique=False,
        postgresql_where=sa.text("score_a IS NULL"),
    )
    op.create_table(
        "score_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("score_a", sa.Integer(), nullable=True),
        sa.Column("score_b", sa.Integer(), nullable=True),
        sa.Column("forfeit_side", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_score_changes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_score_changes_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_score_changes")),
    )
    op.create_index(
        "ix_score_changes_match", "score_changes", ["match_id", "created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index("ix_score_changes_match", table_name="score_changes")
    op.drop_table("score_changes")
    op.drop_index(
        "ix_matches_unscored", table_name="matches", postgresql_where=sa.text("score_a IS NULL")
    )
    op.drop_index(op.f("ix_matches_event_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_competitor_b_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_competitor_a_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_competitor_members_user_id"), table_name="competitor_members")
    op.drop_index(op.f("ix_competitor_members_entry_id"), table_name="competitor_members")
    op.drop_table("competitor_members")
    op.drop_index(op.f("ix_read_marks_user_id"), table_name="read_marks")
    op.drop_table("read_marks")
    op.drop_table("messages")
    op.drop_index(op.f("ix_group_members_group_id"), table_name="group_members")
    op.drop_table("group_members")
    op.drop_index(op.f("ix_competitors_event_id"), table_name="competitors")
    op.drop_index(op.f("ix_competitors_bracket_id"), table_name="competitors")
    op.drop_table("competitors")
    op.drop_index(op.f("ix_threads_participant_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_organizer_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(
        "uq_entries_current_entry",
        table_name="entries",
        postgresql_where=sa.text("status <> 'withdrawn'"),
    )
    op.drop_index("ix_entries_user_event", table_name="entries")
    op.drop_index(op.f("ix_entries_team_id"), table_name="entries")
    op.drop_index("ix_entries_registration_order", table_name="entries")
    op.drop_index(
        "ix_entries_pending", table_name="entries", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(
        "ix_entries_checked_in",
        table_name="entries",
        postgresql_where=sa.text("checked_in_at IS NOT NULL"),
    )
    op.drop_table("entries")
    op.drop_index(op.f("ix_teams_event_id"), table_name="teams")
    op.drop_table("teams")
    op.drop_table("revision_floors")
    op.drop_index(op.f("ix_reports_target_user_id"), table_name="reports")
    op.drop_index(
        "ix_reports_not_emailed",
        table_name="reports",
        postgresql_where=sa.text("operator_emailed_at IS NULL"),
    )
    op.drop_index("ix_reports_event_order", table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_organizer_invitations_event_id"), table_name="organizer_invitations")
    op.drop_table("organizer_invitations")
    op.drop_index(
        "uq_notifications_reminder",
        table_name="notifications",
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index("ix_notifications_inbox", table_name="notifications")
    op.drop_index(op.f("ix_notifications_event_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_email_queue",
        table_name="notifications",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("groups")
    op.drop_index(op.f("ix_event_organizers_user_id"), table_name="event_organizers")
    op.drop_table("event_organizers")
    op.drop_table("brackets")
    op.drop_index(op.f("ix_events_template_id"), table_name="events")
    op.drop_index("ix_events_status_start_at", table_name="events")
    op.drop_index(
        "ix_events_series_tail",
        table_name="events",
        postgresql_where=sa.text(
            "recurrence <> 'none' AND NOT has_next_occurrence AND status <> 'draft'"
        ),
    )
    op.drop_index(op.f("ix_events_series_id"), table_name="events")
    op.drop_index(
        "ix_events_search_ngrams",
        table_name="events",
        postgresql_using="gin",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted"
        ),
    )
    op.drop_index(
        "ix_events_listed_teams",
        table_name="events",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND team_size > 1"
        ),
    )
    op.drop_index(
        "ix_events_listed_region",
        table_name="events",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND region IS NOT NULL"
        ),
    )
    op.drop_index(
        "ix_events_listed_platform",
        table_name="events",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND platform IS NOT NULL"
        ),
    )
    op.drop_index(
        "ix_events_listed_min_rank",
        table_name="events",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted AND min_rank IS NOT NULL"
        ),
    )
    op.drop_index(
        "ix_events_listed",
        table_name="events",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted"
        ),
    )
    op.drop_table("events")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_provider_identities_user_id"), table_name="provider_identities")
    op.drop_table("provider_identities")
    op.drop_table("provider_attempts")
    op.drop_index(op.f("ix_mutes_muted_user_id"), table_name="mutes")
    op.drop_table("mutes")
    op.drop_table("event_templates")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("achievements")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
