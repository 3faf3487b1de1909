"""HTTP routes for sign-in and the account."""
