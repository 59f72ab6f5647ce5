import {
  aUser,
  clock,
  codeSentTo,
  goBack,
  launchApp,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
  type,
} from '../harness';

const NUMBER = '+919123456789';

async function askForCode(typed = '9123456789') {
  await type('Mobile number', typed);
  await tap('Send code');
  await see('Enter your code');
}

async function aWrongCode() {
  return (await codeSentTo(NUMBER)) === '111111' ? '222222' : '111111';
}

function digitsInBoxes() {
  return screen.getAllByLabelText('6-digit code').map((box) => box.props.value);
}

function findTabs() {
  return screen.findByRole('tab', { name: 'Taxi' });
}

describe('the number', () => {
  it.each(['9123456789', '09123456789', '919123456789', '+91 91234-56789'])(
    'reaches the same account when typed as %s',
    async (typed) => {
      const asha = await aUser({ phone: NUMBER });
      await launchApp();
      await askForCode(typed);

      await type('6-digit code', await codeSentTo(NUMBER));

      await findTabs();
      expect(phone.storage.get('session.userId')).toBe(asha.id);
    },
  );

  it('has one count of tries, however it is typed', async () => {
    await launchApp();
    await askForCode('9123456789');
    await type('6-digit code', await aWrongCode());
    await see(/Tries left: 4/);
    await tap('Change number');
    await askForCode('+91 91234-56789');

    await type('6-digit code', await aWrongCode());

    expect(await see(/Tries left: 3/)).toBeOnTheScreen();
  });

  it('may start with a 6', async () => {
    await launchApp();

    await askForCode('6000123456');

    expect(await see(/\+91 60001 23456/)).toBeOnTheScreen();
  });

  it('is refused on the phone when it has nine digits', async () => {
    await launchApp();
    await type('Mobile number', '912345678');

    await tap('Send code');

    await see('Enter a 10-digit Indian mobile number.');
    expect(phone.callsTo('POST /auth/otp/request')).toEqual([]);
  });

  it('is still there after going back from the code', async () => {
    await launchApp();
    await askForCode();

    await goBack();

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('9123456789');
  });
});

describe('the code', () => {
  it('fills six boxes when pasted, and keeps its leading zero', async () => {
    await launchApp();
    await askForCode();
    await phone.goOffline();

    await type('6-digit code', '047593');

    await see(/We can’t reach Humraah/);
    expect(digitsInBoxes()).toEqual(['0', '4', '7', '5', '9', '3']);
  });

  it('is sent once when pasted', async () => {
    await launchApp();
    await askForCode();

    await type('6-digit code', await codeSentTo(NUMBER));

    await see('What’s your name?');
    expect(phone.callsTo('POST /auth/otp/verify')).toHaveLength(1);
  });

  it('spills into the next boxes when typed faster than the focus moves', async () => {
    await launchApp();
    await askForCode();

    await type('6-digit code', '047');

    expect(digitsInBoxes()).toEqual(['0', '4', '7', '', '', '']);
  });

  it('costs no try while it is incomplete', async () => {
    await launchApp();
    await askForCode();
    await type('6-digit code', '4');

    await tap('Verify');

    await see('Enter all 6 digits.');
    expect(phone.callsTo('POST /auth/otp/verify')).toEqual([]);
  });

  it('is cleared for another try when it is wrong', async () => {
    await launchApp();
    await askForCode();

    await type('6-digit code', await aWrongCode());

    await see('That code is incorrect. Tries left: 4.');
    expect(digitsInBoxes().join('')).toBe('');
  });

  it('cannot be asked for again at once', async () => {
    await launchApp();

    await askForCode();

    expect(screen.getByLabelText(/^Resend code in \d\d s$/)).toBeDisabled();
  });

  it('can be replaced once it has expired', async () => {
    await launchApp();
    await askForCode();
    await clock.advance({ minutes: 6 });
    await type('6-digit code', await codeSentTo(NUMBER));
    await see(/That code has expired/);

    await tap('Resend code');
    await seeNo(/That code has expired/);
    await type('6-digit code', await codeSentTo(NUMBER));

    expect(await see('What’s your name?')).toBeOnTheScreen();
  });
});

describe('the name', () => {
  beforeEach(async () => {
    await launchApp();
    await askForCode();
    await type('6-digit code', await codeSentTo(NUMBER));
    await see('What’s your name?');
  });

  it('cannot be blank', async () => {
    await type('Your name', '   ');

    await tap('Continue');

    expect(await see('Enter a name of up to 60 characters.')).toBeOnTheScreen();
  });

  it('is asked for again after a relaunch', async () => {
    await relaunchApp();

    expect(await see('What’s your name?')).toBeOnTheScreen();
  });

  it('can be left for a different number', async () => {
    await tap('Use a different number');

    expect(await see('Welcome to Humraah')).toBeOnTheScreen();
  });
});

describe('the language', () => {
  it('follows the phone', async () => {
    phone.languages = ['kn', 'hi', 'en'];

    await launchApp();

    expect(await see('कोड भेजें')).toBeOnTheScreen();
  });

  it('is remembered once chosen', async () => {
    await launchApp();
    await tap('हिन्दी');

    await relaunchApp();

    expect(await see('कोड भेजें')).toBeOnTheScreen();
  });

  it('is the one that the server refuses in', async () => {
    await launchApp();
    await type('Mobile number', '9123456789');
    await tap('हिन्दी');
    await tap('कोड भेजें');
    await see('अपना कोड डालें');

    await type('6 अंकों का कोड', await aWrongCode());

    expect(await see(/यह कोड सही नहीं है/)).toBeOnTheScreen();
  });
});
