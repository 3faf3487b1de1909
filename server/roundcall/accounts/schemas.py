from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, post_load

from roundcall.accounts.models import NotificationCategory, ProfileVisibility, build_avatar_url
from roundcall.core.codes import normalize_code
from roundcall.core.fields import EmailAddress, Text
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.core.translations import Language
from roundcall.core.validators import Length

MAX_GAME_TITLE_LENGTH = 60
MAX_CONDITION_LENGTH = 40


class AvatarUrl(fields.String):
    """Dumps an avatar's filename as its URL."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return build_avatar_url(value)


class UserSummarySchema(ResponseSchema):
    """What any signed-in user may see of another."""

    id = fields.UUID()
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    is_deleted = fields.Boolean()


class VisibilitySchema(ResponseSchema):
    games = fields.Enum(ProfileVisibility, by_value=True)
    stats = fields.Enum(ProfileVisibility, by_value=True)


class AccountSchema(ResponseSchema):
    """What only the user may see."""

    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    is_profile_complete = fields.Boolean()
    avatar_url = fields.String(allow_none=True)
    games = fields.List(fields.String())
    language = fields.Enum(Language, by_value=True)
    visibility = fields.Nested(VisibilitySchema)
    muted_notification_categories = fields.List(fields.String())
    title_code = fields.String(allow_none=True)
    region = fields.String(allow_none=True)
    platforms = fields.List(fields.String())
    ranks = fields.Dict(keys=fields.String(), values=fields.String())
    created_at = fields.AwareDateTime()


class VisibilityChangesSchema(RequestSchema):
    games = fields.Enum(ProfileVisibility, by_value=True)
    stats = fields.Enum(ProfileVisibility, by_value=True)


class AccountChangesSchema(RequestSchema):
    display_name = Text(min_length=2, max_length=20)
    games = fields.List(
        Text(min_length=1, max_length=MAX_GAME_TITLE_LENGTH), validate=Length(max=20)
    )
    language = fields.Enum(Language, by_value=True)
    visibility = fields.Nested(VisibilityChangesSchema)
    muted_notification_categories = fields.List(
        fields.Enum(NotificationCategory, by_value=True),
        validate=Length(max=len(NotificationCategory)),
    )
    region = Text(min_length=1, max_length=MAX_CONDITION_LENGTH, allow_none=True)
    platforms = fields.List(
        Text(min_length=1, max_length=MAX_CONDITION_LENGTH), validate=Length(max=20)
    )
    ranks = fields.Dict(
        keys=Text(min_length=1, max_length=MAX_GAME_TITLE_LENGTH),
        values=Text(min_length=1, max_length=MAX_CONDITION_LENGTH),
        validate=Length(max=200),
    )


class AffectedEventSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()


class DeletionPreviewSchema(ResponseSchema):
    transferred_events = fields.List(fields.Nested(AffectedEventSchema))
    cancelled_events = fields.List(fields.Nested(AffectedEventSchema))
    withdrawn_events = fields.List(fields.Nested(AffectedEventSchema))
    draft_count = fields.Integer()
    template_count = fields.Integer()


class AvatarUploadSchema(RequestSchema):
    image = Upload(required=True)


class EmailSignInSchema(RequestSchema):
    email = EmailAddress(required=True)
    code = Text(min_length=1, max_length=20)
    language = fields.Enum(
        Language,
        by_value=True,
        load_default=Language.ENGLISH,
        metadata={"description": "The language of the email and of a new account."},
    )

    @post_load
    def normalize_code(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """Accept full-width digits, spaces and hyphens in `code`."""
        if "code" in data:
            data["code"] = normalize_code(data["code"])
        return data


class TokensSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    expires_in = fields.Integer(metadata={"description": "Seconds until accessToken expires."})
    user = fields.Nested(AccountSchema)


class SignInOptionsSchema(ResponseSchema):
    provider_name = fields.String(
        allow_none=True, metadata={"description": "Null when the server has no identity provider."}
    )


class ProviderAttemptRequestSchema(RequestSchema):
    language = fields.Enum(Language, by_value=True, load_default=Language.ENGLISH)


class ProviderAttemptSchema(ResponseSchema):
    authorization_url = fields.String()
    verifier = fields.String()


class ProviderCallbackSchema(RequestSchema):
    state = Text(max_length=200, load_default="")
    code = Text(max_length=4000)


class ProviderSignInSchema(RequestSchema):
    code = Text(min_length=1, max_length=200, required=True)
    verifier = Text(min_length=1, max_length=200, required=True)
