import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';

const server = await setUpServer();

test('an update changes only the given fields', async () => {
  const { employee } = await server.createOrganization();
  await employee.updateAccount({ body: { phone: '+1 (716) 555-0142' } });

  const { user } = await employee.updateAccount({ body: { notificationsEnabled: false } });

  expect(user).toMatchObject({
    displayName: employee.displayName,
    phone: '+1 (716) 555-0142',
    notificationsEnabled: false,
  });
});

test('an empty update changes nothing', async () => {
  const { employee } = await server.createOrganization();
  const account = await employee.getAccount();

  expect(await employee.updateAccount({ body: {} })).toEqual(account);
});

test('an empty phone number removes it', async () => {
  const { employee } = await server.createOrganization();
  await employee.updateAccount({ body: { phone: '716.555.0142' } });

  expect((await employee.updateAccount({ body: { phone: ' ' } })).user.phone).toBeNull();
});

test.each([
  ['phone', { phone: 'call me' }],
  ['phone', { phone: '555' }],
  ['displayName', { displayName: '  ' }],
])('an invalid %s is refused by name: %o', async (fieldName, body) => {
  const { employee } = await server.createOrganization();

  await expect(employee.updateAccount({ body })).rejects.toThrow(`body.${fieldName}`);
});
