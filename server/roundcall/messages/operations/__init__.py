"""Operations on threads, messages and mutes."""
