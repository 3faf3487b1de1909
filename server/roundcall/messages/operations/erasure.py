from uuid import UUID

from sqlalchemy import delete

from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Message, Mute, ReadMark, Thread


@open_transaction()
def erase_user_data(user_id: UUID) -> None:
    """Delete the user's messages, read marks and mutes.

    A direct thread is deleted whole, because the other side's messages address the user too.
    """
    db.session.execute(
        delete(Thread).where((Thread.organizer_id == user_id) | (Thread.participant_id == user_id))
    )
    db.session.execute(delete(Message).where(Message.sender_id == user_id))
    db.session.execute(delete(ReadMark).where(ReadMark.user_id == user_id))
    db.session.execute(
        delete(Mute).where((Mute.user_id == user_id) | (Mute.muted_user_id == user_id))
    )
