// This runs in the browser. It deletes an account with the same calls as the app.
const phoneForm = document.querySelector('#phone-form');
const codeForm = document.querySelector('#code-form');
const problem = document.querySelector('#problem');

let session;

async function call(method, path, body) {
  const headers = {
    'Accept-Language': document.documentElement.lang,
    'Content-Type': 'application/json',
    ...(session && { Authorization: `Bearer ${session.token}` }),
  };
  let response, reply;
  try {
    response = await fetch(path, { method, headers, body: JSON.stringify(body) });
    reply = await response.json();
  } catch {
    throw new Error(problem.dataset.noAnswer);
  }
  if (!response.ok) throw new Error(reply.message);
  return reply;
}

function onSubmit(form, act) {
  const button = form.querySelector('button');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    problem.textContent = '';
    button.disabled = true;
    await act().catch((error) => (problem.textContent = error.message));
    button.disabled = false;
  });
}

onSubmit(phoneForm, async () => {
  session = undefined;
  await call('POST', 'auth/otp/request', { phone: phoneForm.phone.value });
  codeForm.hidden = false;
  codeForm.code.focus();
});

// The code belongs to the number that it was sent to.
phoneForm.addEventListener('input', () => (codeForm.hidden = true));

onSubmit(codeForm, async () => {
  // A code works only once, so its session is kept in case the deletion has to be tried again.
  const signIn = { phone: phoneForm.phone.value, code: codeForm.code.value };
  session ??= await call('POST', 'auth/otp/verify', signIn);
  await call('DELETE', 'me', {});
  phoneForm.hidden = true;
  codeForm.hidden = true;
  // Signing in made a nameless account if the number had none, as a phone's second SIM may not.
  document.querySelector(session.user.name ? '#deleted' : '#no-account').hidden = false;
});
