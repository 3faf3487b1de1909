"""Operations on users and their sessions."""
