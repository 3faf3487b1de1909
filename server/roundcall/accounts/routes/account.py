from typing import Any

from flask import Response

from roundcall.accounts import schemas
from roundcall.accounts.models import User
from roundcall.accounts.operations import deletion, profile
from roundcall.accounts.permissions import (
    get_current_user,
    get_current_user_id,
    get_user_rate_limit_key,
    require_user,
)
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.rate_limits import limiter
from roundcall.core.uploads import accept_images, send_image

blueprint = Blueprint("account", __name__)


@blueprint.get("/account")
@authorize(require_user)
@blueprint.response(200, schemas.AccountSchema)
def get_account() -> User:
    return get_current_user()


@blueprint.patch("/account")
@authorize(require_user)
@blueprint.arguments(schemas.AccountChangesSchema)
@blueprint.response(200, schemas.AccountSchema)
def update_account(changes: dict[str, Any]) -> User:
    return profile.update_profile(get_current_user(), changes)


@blueprint.get("/account/deletion-preview")
@authorize(require_user)
@blueprint.response(200, schemas.DeletionPreviewSchema)
def get_deletion_preview() -> dict[str, Any]:
    return deletion.preview_deletion(get_current_user_id())


@blueprint.delete("/account")
@authorize(require_user)
@blueprint.response(204)
def delete_account() -> None:
    deletion.delete_account(get_current_user())


@blueprint.put("/account/avatar")
@authorize(require_user)
@limiter.limit("30 per hour", key_func=get_user_rate_limit_key)
@accept_images(1)
@blueprint.arguments(schemas.AvatarUploadSchema, location="files")
@blueprint.response(200, schemas.AccountSchema)
def upload_avatar(files: dict[str, Any]) -> User:
    return profile.replace_avatar(get_current_user(), files["image"])


@blueprint.delete("/account/avatar")
@authorize(require_user)
@blueprint.response(200, schemas.AccountSchema)
def delete_avatar() -> User:
    return profile.replace_avatar(get_current_user(), None)


@blueprint.get("/avatars/<filename>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_avatar(filename: str) -> Response:
    """`filename` is random, and known only to those who have seen the user's `avatarUrl`."""
    return send_image(profile.AVATAR_CATEGORY, filename)
