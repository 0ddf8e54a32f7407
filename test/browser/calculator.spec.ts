import {
  button,
  choice,
  expect,
  field,
  figure,
  fill,
  openTool,
  saveAs,
  sheet,
  signIn,
  sql,
  test,
  text,
} from './support';

async function savedBy(userId) {
  return (await sql('select fields from calculations where owner_id = $1', [userId])).map(({ fields }) => fields);
}

test('acceptance 1 and 3: a brass round takes one tap and its digits, and a bore that is too big is refused', async ({
  page,
}) => {
  await signIn(page);
  await button(page.getByRole('main'), /^Calculator/).click();
  await expect(field(page, 'Diameter')).toBeFocused();
  await page.keyboard.type('50');
  await expect(field(page, 'Density')).toHaveValue('8.5');
  for (const [id, shown] of Object.entries({ areaMm2: '1963.5', kgPerM: '16.69', kgPerFt: '5.09' })) {
    await expect(figure(page, id)).toHaveText(shown);
    await expect(figure(page, id)).toBeInViewport({ ratio: 1 });
  }

  await figure(page, 'kgPerM').click();
  await expect(text(sheet(page), '= 1963.495 mm² × 8.5 g/cm³ ÷ 1000')).toBeVisible();
  await button(sheet(page), 'Close').click();

  await page.getByRole('checkbox', { name: 'Hollow' }).click();
  await fill(page, { Diameter: '40', 'Inner size': '45' });
  await expect(text(page, /^Invalid size: it must be under the diameter/)).toBeVisible();
  await expect(page.getByTestId(/^figure-/)).toHaveCount(0);

  await fill(page, { Wall: '2' });
  await expect(field(page, 'Inner size')).toHaveValue('36');
  await expect(figure(page, 'areaMm2')).toHaveText('238.8');
});

test('acceptance 2: a diameter of 3-1/2 inch is stored as 88.9 mm', async ({ page }) => {
  const { userId } = await signIn(page);
  await openTool(page, 'Calculator');
  await choice(page, 'inch').click();
  await fill(page, { Diameter: '3' });
  await button(page.getByRole('toolbar'), '1/2').click();
  await expect(field(page, 'Diameter')).toHaveValue('3-1/2');
  await expect(figure(page, 'lbPerFt')).toHaveText('35.45');

  await choice(page, 'mm').click();
  await expect(field(page, 'Diameter')).toHaveValue('88.9');
  await choice(page, 'inch').click();
  await saveAs(page, 'Inch round');
  await expect
    .poll(() => savedBy(userId))
    .toMatchObject([{ inputs: { unit: 'inch', dims: { diameter: 88.9 }, rawEntries: { diameter: '3-1/2' } } }]);
});

test('acceptance 4: cavities split the length of a hex in CW614N, which is then saved to PostgreSQL', async ({
  page,
}) => {
  const { userId } = await signIn(page);
  await openTool(page, 'Calculator');
  await choice(page, 'Hex').click();
  await fill(page, { 'Across flats': '17', 'Billet diameter': '150', 'Billet length': '400' });
  await button(page, /^Material/).click();
  await sheet(page).getByLabel('Search materials').fill('cw614');
  await text(sheet(page), /^CW614N/).click();
  await expect(button(page, 'Material: CW614N')).toBeVisible();
  await expect(figure(page, 'lengthPerCavityM')).toHaveText('28.24');

  await choice(page, 'Die face').click();
  await fill(page, { Cavities: '4' });
  await expect(figure(page, 'lengthPerBilletM')).toHaveText('28.24');
  await expect(figure(page, 'lengthPerCavityM')).toHaveText('7.06');
  await expect(page.getByRole('img', { name: 'Die face with 4 cavities' }).getByTestId('metal')).toHaveCount(4);

  await fill(page, { 'Across flats': '70' });
  await expect(text(page, /^4 cavities overlap or leave/)).toBeVisible();
  await expect(figure(page, 'lengthPerCavityM')).toHaveText('0.416');

  await fill(page, { 'Across flats': '17', Cavities: '1' });
  await button(page, 'One cavity more').click();
  await saveAs(page, 'Hex 17');
  await expect
    .poll(() => savedBy(userId))
    .toMatchObject([
      {
        name: 'Hex 17',
        type: 'section',
        inputs: { shape: 'hex', hollow: false, dims: { acrossFlats: 17 }, material: { name: 'CW614N' } },
        materialRef: { kind: 'grade', id: 'en-cw614n' },
        results: { areaMm2: expect.closeTo(250.28), lengthPerCavityM: expect.closeTo(14.12) },
      },
    ]);
});

test('a pasted outline gives its area, and one that crosses itself gives the place', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'Calculator');
  await choice(page, 'Custom').click();
  await fill(page, { Points: 'X\tY\n0\t0\n40\t0\n40\t10\n0\t25\nhole\n5\t5\n15\t5\n5\t15' });
  await expect(figure(page, 'areaMm2')).toHaveText('650.0');
  await expect(page.getByRole('img', { name: '3D view of Custom 40 × 25 mm' })).toBeVisible();

  await fill(page, { Points: '0, 0\n10, 10\n10, 0\n0, 10' });
  await expect(text(page, 'Invalid outline: the outline crosses itself at (5, 5)')).toBeVisible();
  await expect(page.getByTestId(/^figure-/)).toHaveCount(0);
});

test('the pinned results lead to a refused field, and show a figure whole or not at all', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'Calculator');
  await fill(page, { Diameter: '5o', 'Container diameter': '155' });
  await button(page, /To correct: Diameter$/).click();
  await expect(field(page, 'Diameter')).toBeFocused();
  await expect(field(page, 'Diameter')).toBeInViewport();

  const pinned = (id: string) => figure(page.getByTestId('readout'), id);
  await fill(page, { Diameter: '50' });
  for (const id of ['kgPerM', 'areaMm2', 'kgPerFt']) await expect(pinned(id)).toBeInViewport({ ratio: 1 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(pinned('kgPerM')).toBeInViewport({ ratio: 1 });
  await expect(pinned('areaMm2')).not.toBeInViewport();
});
