"""Whether a user may apply: the password, the entry conditions and the block lists."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from werkzeug.security import check_password_hash

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import FieldError, ForbiddenError, InvalidInputError, UnauthorizedError
from roundcall.core.text import normalize_search_text
from roundcall.entries.models import Block
from roundcall.events.models import Event, EventOrganizer

IS_BLOCKED = exists().where(
    Block.blocked_user_id == User.id,
    Block.organizer_id == EventOrganizer.user_id,
    EventOrganizer.event_id == bindparam("event_id"),
)
# The share lock makes a concurrent account deletion finish first, or wait for the new entry.
APPLICANT_QUERY = (
    select(User, IS_BLOCKED)
    .where(User.id == bindparam("user_id"))
    .with_for_update(read=True, of=User)
)


def verify_event_password(event: Event, password: str | None) -> None:
    if not password:
        raise InvalidInputError.from_field(
            "password", "password_required", "An invite-only event needs its password."
        )
    if not check_password_hash(event.password_hash or "", password):
        raise InvalidInputError.from_field("password", "wrong_password", "The password is wrong.")


def find_name_index(name: str, names: list[str]) -> int | None:
    """Ignore differences of case, width and accents."""
    keys = [normalize_search_text(candidate) for candidate in names]
    key = normalize_search_text(name)
    return keys.index(key) if key in keys else None


def evaluate_rank(event: Event, minimum_rank: str, user: User) -> bool | None:
    """A declared rank that is not among the event's ranks counts as missing."""
    game_key = normalize_search_text(event.game_title)
    rank_indexes = [
        find_name_index(rank, event.ranks)
        for game_title, rank in user.ranks.items()
        if normalize_search_text(game_title) == game_key
    ]
    rank_index = max((index for index in rank_indexes if index is not None), default=None)
    if rank_index is None:
        return None
    return rank_index >= (find_name_index(minimum_rank, event.ranks) or 0)


def evaluate_choice(required_value: str, declared_values: list[str]) -> bool | None:
    return find_name_index(required_value, declared_values) is not None if declared_values else None


def evaluate_conditions(event: Event, user: User) -> dict[str, bool | None]:
    """Map each condition to whether `user` meets it, or to None if no value is declared."""
    results = {}
    if event.min_rank:
        results["rank"] = evaluate_rank(event, event.min_rank, user)
    if event.region:
        results["region"] = evaluate_choice(event.region, [user.region] if user.region else [])
    if event.platform:
        results["platform"] = evaluate_choice(event.platform, user.platforms)
    return results


def create_missing_values_error(event: Event, condition_names: list[str]) -> InvalidInputError:
    """Include the choices, because the preview of an invite-only event has no conditions."""
    parameters: dict[str, dict[str, object]] = {
        "rank": {"gameTitle": event.game_title, "ranks": event.ranks},
        "region": {"region": event.region},
        "platform": {"platform": event.platform},
    }
    return InvalidInputError(
        {
            name: FieldError("required", f"The account declares no {name}.", **parameters[name])
            for name in condition_names
        },
        "profile_values_required",
    )


def lock_eligible_user(event: Event, user_id: UUID) -> User:
    """A block and an unmet condition give the same response, so that a block stays secret."""
    parameters = {"event_id": event.id, "user_id": user_id}
    user, is_blocked = db.session.execute(APPLICANT_QUERY, parameters).one()
    if user.is_deleted:
        raise UnauthorizedError("The account has been deleted.")
    results = evaluate_conditions(event, user)
    is_condition_unmet = False in results.values()
    missing_names = [name for name, result in results.items() if result is None]
    if missing_names and not is_condition_unmet:
        raise create_missing_values_error(event, missing_names)
    if is_condition_unmet or is_blocked:
        raise ForbiddenError("not_eligible", "The user is not eligible for this event.")
    return user
