import { drawLogo } from '../../local/art';
import type { BrandFields } from '../actors';
import { agencyOffice, brands, type SampleBrand } from '../cast/brands';
import { upload, type Person } from '../person';
import type { Chapter } from '../story';

async function profileOf(owner: Person, key: string, brand: SampleBrand): Promise<BrandFields> {
  const { phone, gstin, ...billing } = brand.office;
  const logo = await upload(owner, 'logo', await drawLogo(...brand.logo));
  return {
    name: brand.name,
    category: brand.category,
    website: `${key}.example`,
    logoId: logo.id,
    ...(brand.office !== agencyOffice && { gstin, billing }),
  };
}

export const brandsJoin: Chapter = ({ actors, timeline, brands: joined }) => {
  let agency: Person;
  timeline.at(61.3, async () => {
    const { phone, ...body } = agencyOffice;
    agency = await actors.user('agency', { phone });
    await agency.api.PUT('/me/agency', { body });
  });

  for (const [key, brand] of Object.entries<SampleBrand>(brands)) {
    const { office, review, joinedDaysAgo } = brand;
    timeline.at(joinedDaysAgo, async () => {
      const owner =
        office === agencyOffice ? agency : await actors.user('brand', { phone: office.phone });
      const profile = await profileOf(owner, key, brand);
      joined.set(key, await actors.brand({ owner, ...profile, review: 'pending' }));
    });
    if (review !== 'pending')
      timeline.at(joinedDaysAgo - 0.6, () =>
        actors.review(joined.of(key).brandId, review?.rejectedBecause),
      );
  }

  timeline.at(1.5, async () => {
    const owner = joined.of('chhajja');
    await owner.api.PUT('/brands/{brandId}', {
      params: { path: { brandId: owner.brandId } },
      body: await profileOf(owner, 'chhajja', {
        ...brands.chhajja,
        name: 'Chhajja Living',
        logo: ['arch', 'pine'],
      }),
    });
  });
};
