from typing import Any

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from roundcall.accounts.models import User
from roundcall.accounts.operations.competitor_names import refresh_competitor_names
from roundcall.core.database import db
from roundcall.core.text import normalize_search_text
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import delete_image, delete_orphaned_images, store_image

AVATAR_CATEGORY = "avatars"
AVATAR_SIDE_PIXELS = 512


@open_transaction()
def update_profile(user: User, changes: dict[str, Any]) -> User:
    for field_name, visibility in changes.pop("visibility", {}).items():
        changes[f"{field_name}_visibility"] = visibility
    if "games" in changes:
        games_by_key = {normalize_search_text(game): game for game in changes["games"]}
        changes["games"] = list(games_by_key.values())
    if "display_name" in changes:
        changes["is_profile_complete"] = True
        if changes["display_name"] != user.display_name:
            refresh_competitor_names(user.id)
    for attribute_name, value in changes.items():
        setattr(user, attribute_name, value)
    return user


@open_transaction()
def replace_avatar(user: User, upload: FileStorage | None) -> User:
    """Remove the avatar when `upload` is None."""
    filename = None
    if upload is not None:
        filename = store_image(
            upload, field_path="image", category=AVATAR_CATEGORY, max_side_pixels=AVATAR_SIDE_PIXELS
        )
    refresh_competitor_names(user.id)
    if user.avatar_filename:
        delete_image(AVATAR_CATEGORY, user.avatar_filename)
    user.avatar_filename = filename
    return user


def delete_orphaned_avatars() -> None:
    filenames = db.session.scalars(select(User.avatar_filename).distinct())
    delete_orphaned_images(AVATAR_CATEGORY, {filename for filename in filenames if filename})
