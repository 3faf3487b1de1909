from uuid import UUID

from sqlalchemy import delete, func, select, update

from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import delete_image, delete_orphaned_images
from roundcall.reports.models import EVIDENCE_CATEGORY, Report


@open_transaction()
def erase_user_data(user_id: UUID) -> None:
    """Delete the user's reports with their evidence, and copies of the user's messages.

    Reports about the user stay, and refer to the emptied account by ID.
    """
    filename_lists = db.session.scalars(
        delete(Report).where(Report.reporter_id == user_id).returning(Report.image_filenames)
    )
    for filenames in filename_lists:
        for filename in filenames:
            delete_image(EVIDENCE_CATEGORY, filename)
    db.session.execute(
        update(Report).where(Report.target_user_id == user_id).values(message_body=None)
    )


def delete_orphaned_evidence() -> None:
    filenames = set(db.session.scalars(select(func.unnest(Report.image_filenames))))
    delete_orphaned_images(EVIDENCE_CATEGORY, filenames)
