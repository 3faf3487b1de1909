import pytest

from roundcall.core.configuration import REQUIRED_VARIABLES, ConfigurationError, load_configuration


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_configuration({**environment, name: ""})


def test_partial_provider_configuration_names_the_missing_variables(environment):
    with pytest.raises(ConfigurationError, match="OIDC_CLIENT_ID"):
        load_configuration({**environment, "OIDC_ISSUER": "https://id.example"})


def test_smtp_credentials_turn_on_starttls(environment):
    assert load_configuration({**environment, "MAIL_USERNAME": "roundcall"})["MAIL_USE_TLS"]


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "MAIL_PORT", "TRUSTED_PROXY_COUNT"]
)
def test_malformed_variable_is_named(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_configuration({**environment, name: "roundcall.example"})
