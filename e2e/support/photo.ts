/** An APP1 segment whose only Exif data is a GPS directory with the latitude 28° 36′ 50″ N. */
const GPS_SEGMENT = Buffer.from(
  [
    'ffe1 0058 457869660000', // Marker, length, "Exif"
    '4d4d 002a 00000008', // Big-endian TIFF header
    '0001 8825 0004 00000001 0000001a 00000000', // IFD0: GPSInfo
    '0002 0001 0002 00000002 4e000000', // GPSLatitudeRef
    '0002 0005 00000003 00000038 00000000', // GPSLatitude
    '0000001c 00000001 00000024 00000001 00000032 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** A 12-megapixel JPEG of a reply, with GPS tags, for a file chooser. */
export async function createGeotaggedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const context = canvas.getContext('2d');
    Object.assign(context, { fillStyle: 'beige' }).fillRect(0, 0, 3000, 4000);
    Object.assign(context, { fillStyle: 'black', font: '160px serif' });
    context.fillText('Refused under section 8(1)(j).', 300, 600);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), GPS_SEGMENT, jpeg.subarray(2)]);
  return { name: 'asha-verma-reply.jpg', mimeType: 'image/jpeg', buffer };
}
