const { createApiClient } = require('./apiClient');

/** Signs in with the emailed code. Returns the account with `email`, its tokens and an `api`. */
async function signInByEmail({ apiUrl, mailbox }, email) {
  const anonymousApi = createApiClient({ apiUrl });
  await anonymousApi.post('/auth/email', { email });
  const code = await mailbox.takeSignInCode(email);
  const { user, accessToken, refreshToken } = await anonymousApi.post('/auth/email', {
    email,
    code,
  });
  return {
    ...user,
    email,
    accessToken,
    refreshToken,
    api: createApiClient({ apiUrl, accessToken }),
  };
}

module.exports = { signInByEmail };
