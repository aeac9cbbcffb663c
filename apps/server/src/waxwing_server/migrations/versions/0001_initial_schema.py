"""The initial schema."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

from waxwing_server.push.vapid import VapidKey

revision = "0001"
down_revision = None

BYTEWISE_TEXT = sa.Text(collation="C")
FUNCTIONS_DIRECTORY = Path(__file__).with_name("0001_functions")


def upgrade() -> None:
    _create_account_tables()
    _create_server_tables()
    _create_prekey_tables()
    _create_mailbox_tables()
    for path in sorted(FUNCTIONS_DIRECTORY.glob("*.sql")):
        op.get_bind().exec_driver_sql(path.read_text())
    op.execute(
        "INSERT INTO server_policy (id, registration_policy, federation_mode, federation_domains)"
        " VALUES (1, 'invite_only', 'open', '{}')"
    )
    op.get_bind().execute(
        sa.text("INSERT INTO vapid_key (id, private_key) VALUES (1, :private_key)"),
        {"private_key": VapidKey.generate().to_bytes()},
    )


def _create_account_tables() -> None:
    op.create_table(
        "account",
        sa.Column("id", BYTEWISE_TEXT, nullable=False),
        sa.Column("identity_key", sa.LargeBinary(), nullable=False),
        sa.Column("role", sa.String(16), nullable=False),
        sa.Column("suspended", sa.Boolean(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
    )
    op.create_index(op.f("ix_account_registered_at_id"), "account", ["registered_at", "id"])
    op.create_index(
        op.f("ix_account_role"), "account", ["role"], postgresql_where=sa.text("role <> 'member'")
    )
    op.create_table(
        "seen_nonce",
        sa.Column("nonce", sa.LargeBinary(), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_seen_nonce")),
    )
    op.create_table(
        "invite",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("kind", sa.String(16), nullable=False),
        sa.Column("role", sa.String(16), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=False),
        sa.Column("uses", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("created_by", BYTEWISE_TEXT, nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["account.id"], name=op.f("fk_invite_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_code")),
    )
    op.create_index(op.f("ix_invite_created_by"), "invite", ["created_by"])
    op.create_table(
        "report",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("reporter_address", sa.String(), nullable=False),
        sa.Column("reported_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("reason", sa.String(16), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("status", sa.String(16), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("handled_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_reported_id"), "report", ["reported_id"])
    op.create_index(
        op.f("ix_report_reported_id_reporter_address"),
        "report",
        ["reported_id", "reporter_address"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_report_status_id"), "report", ["status", "id"])


def _create_server_tables() -> None:
    op.create_table(
        "server_policy",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("host", sa.String(), nullable=True),
        sa.Column("registration_policy", sa.String(16), nullable=False),
        sa.Column("federation_mode", sa.String(16), nullable=False),
        sa.Column("federation_domains", sa.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_server_policy_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_server_policy")),
    )
    op.create_table(
        "vapid_key",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("private_key", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_vapid_key_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vapid_key")),
    )
    op.create_table(
        "push_subscription",
        sa.Column("account_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("endpoint", sa.String(), nullable=False),
        sa.Column("p256dh", sa.LargeBinary(), nullable=False),
        sa.Column("auth", sa.LargeBinary(), nullable=False),
        sa.Column("wake_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_push_subscription_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_push_subscription")),
    )
    op.create_index(
        op.f("ix_push_subscription_wake_due_at"),
        "push_subscription",
        ["wake_due_at"],
        postgresql_where=sa.text("wake_due_at IS NOT NULL"),
    )


def _create_prekey_tables() -> None:
    op.create_table(
        "prekey_state",
        sa.Column("account_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("signed_prekey_id", sa.BigInteger(), nullable=False),
        sa.Column("signed_prekey_public_key", sa.LargeBinary(), nullable=False),
        sa.Column("signed_prekey_signature", sa.LargeBinary(), nullable=False),
        sa.Column("highest_one_time_prekey_id", sa.BigInteger(), nullable=False),
        sa.Column("claim_count", sa.Integer(), nullable=False),
        sa.Column("claim_window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_prekey_state_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_prekey_state")),
    )
    op.create_table(
        "one_time_prekey",
        sa.Column("account_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["prekey_state.account_id"],
            name=op.f("fk_one_time_prekey_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_one_time_prekey")),
    )


def _create_mailbox_tables() -> None:
    op.create_table(
        "mailbox",
        sa.Column("account_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("envelope_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("remote_envelope_count", sa.Integer(), nullable=False),
        sa.Column("remote_byte_count", sa.BigInteger(), nullable=False),
        sa.Column("socket_worker_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_mailbox_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_mailbox")),
    )
    op.create_table(
        "envelope",
        sa.Column("recipient_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("server_msg_id", sa.Uuid(), nullable=False),
        sa.Column("id", BYTEWISE_TEXT, nullable=False),
        sa.Column("sender", BYTEWISE_TEXT, nullable=False),
        sa.Column("is_remote", sa.Boolean(), nullable=False),
        sa.Column("kind", sa.String(16), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["mailbox.account_id"],
            name=op.f("fk_envelope_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recipient_id", "sequence", name=op.f("pk_envelope")),
        sa.UniqueConstraint(
            "recipient_id", "id", "sender", name=op.f("uq_envelope_recipient_id_id_sender")
        ),
        sa.UniqueConstraint("server_msg_id", name=op.f("uq_envelope_server_msg_id")),
    )
    op.create_index(op.f("ix_envelope_received_at"), "envelope", ["received_at"])
    op.create_table(
        "sender_usage",
        sa.Column("recipient_id", BYTEWISE_TEXT, nullable=False),
        sa.Column("sender", BYTEWISE_TEXT, nullable=False),
        sa.Column("envelope_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["mailbox.account_id"],
            name=op.f("fk_sender_usage_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recipient_id", "sender", name=op.f("pk_sender_usage")),
    )
