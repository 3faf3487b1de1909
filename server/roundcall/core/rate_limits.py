from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# A whole venue shares one IP address, so most limits pass a `key_func` that names the user.
limiter = Limiter(key_func=get_remote_address)
