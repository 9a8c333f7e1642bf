import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { as, noticesOf } from './support/calls';
import { billingIn, brandFields, gstinIn } from './support/people';
import { useServer } from './support/server';

const world = useServer();

const profileOf = (brand) => as(brand).getBrand({ brandId: brand.brandId });
const edit = (brand, fields) =>
  as(brand).updateBrand({ brandId: brand.brandId, ...brandFields(fields) });

test('a brand drafts while under review, and publishes once approved', async () => {
  const brand = await world.actors.brand({ review: 'pending' });
  const campaignId = await world.actors.campaign(brand, { publish: false });
  await expect(as(brand).publishCampaign({ campaignId })).toBeRefused('brand_under_review');

  await world.actors.review(brand.brandId);
  await as(brand).publishCampaign({ campaignId });
  expect((await as(brand).getBrandCampaign({ campaignId })).status).toBe('live');
  expect(await noticesOf(brand, 'brand_approved')).toHaveLength(1);
});

test('a rejected brand sees why and resubmits, and each decision is logged', async () => {
  const reason = 'The website does not open.';
  const brand = await world.actors.brand({ review: 'pending' });
  const { id: subjectId } = await world.actors.submissionOf(brand.brandId);
  await world.actors.review(brand.brandId, reason);
  expect(await profileOf(brand)).toMatchObject({
    reviewStatus: 'rejected',
    review: { status: 'rejected', rejectReason: reason },
  });
  await expect(world.actors.campaign(brand)).toBeRefused('brand_rejected');
  expect(
    await world.db.selectFrom('adminLog').selectAll().where('subjectId', '=', subjectId).execute(),
  ).toMatchObject([{ adminId: (await world.actors.admin()).id, action: 'brand_rejected', reason }]);

  await edit(brand, { website: 'working.example' });
  expect(await world.actors.submissionOf(brand.brandId)).toMatchObject({
    website: 'https://working.example/',
    lastRejectReason: reason,
  });
  await world.actors.review(brand.brandId);
  expect(await profileOf(brand)).toMatchObject({ reviewStatus: 'approved', review: null });
});

test('a new name and GSTIN reach creators and invoices only once approved', async () => {
  const brand = await world.actors.brand({ gstin: gstinIn('27') });
  const changes = { name: 'Famous Cola', gstin: gstinIn('29'), billing: billingIn('29') };
  const nextDeal = async () => {
    const { id: dealId } = await world.actors.deal('approved', { brand });
    return as(brand).getDeal({ dealId });
  };
  const asBefore = { brand: { name: 'Masala Mill' }, invoice: { igstPaise: 1800_00 } };

  await edit(brand, changes);
  expect(await nextDeal()).toMatchObject(asBefore);
  await world.actors.review(brand.brandId, 'That name is somebody else’s.');
  expect(await nextDeal()).toMatchObject(asBefore);

  await edit(brand, { ...changes, name: 'Masala Mill Gold' });
  await world.actors.review(brand.brandId);
  expect(await nextDeal()).toMatchObject({
    brand: { name: 'Masala Mill Gold' },
    invoice: { igstPaise: 0, cgstPaise: 900_00 },
  });
});

test('a new website needs no review', async () => {
  const brand = await world.actors.brand();
  await edit(brand, { website: 'new.example' });
  expect(await profileOf(brand)).toMatchObject({ website: 'https://new.example/', review: null });
});

test('an approval never lands on values that the admin did not see', async () => {
  const admin = as(await world.actors.admin());
  const brand = await world.actors.brand({ review: 'pending' });
  const { id: seen } = await world.actors.submissionOf(brand.brandId);
  await edit(brand, { name: 'Famous Cola' });
  await expect(admin.approveBrand({ submissionId: seen })).toBeRefused('already_decided');
  expect((await profileOf(brand)).reviewStatus).toBe('pending');

  const { id: submissionId } = await world.actors.submissionOf(brand.brandId);
  await admin.approveBrand({ submissionId });
  await admin.approveBrand({ submissionId });
  await expect(admin.rejectBrand({ submissionId, reason: 'No' })).toBeRefused('already_decided');
  expect(await noticesOf(brand, 'brand_approved')).toHaveLength(1);
});

test('a direct brand has one profile, and sending its form again keeps the latest of it', async () => {
  const owner = await world.actors.user('brand');
  const form = brandFields({ billing: billingIn('27'), requestKey: randomUUID() });
  const { id: brandId } = await as(owner).createBrand(form);
  const corrected = { name: 'Masala Mills', category: 'beauty' };
  expect(await as(owner).createBrand({ ...form, ...corrected })).toEqual({ id: brandId });
  expect(await as(owner).getBrand({ brandId })).toMatchObject(corrected);

  const another = { ...form, requestKey: randomUUID() };
  await expect(as(owner).createBrand(another)).toBeRefused('brand_limit_reached');
  await expect(as(await world.actors.creator()).createBrand(form)).toBeRefused('role_forbidden');
});
