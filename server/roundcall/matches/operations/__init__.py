"""Operations that change or read an event's groups and matches."""
