test.each(['xlsx/dist/xlsx.mini.min', 'papaparse', 'fflate'])(
  'does not evaluate %s when the modules load',
  (name) => {
    const evaluateLibrary = jest.fn(() => ({}));

    jest.isolateModules(() => {
      jest.doMock(name, evaluateLibrary);
      require('../../src/import/parseListFile');
      require('../../src/import/parseListText');
      require('../../src/export/buildSpreadsheet');
    });

    expect(evaluateLibrary).not.toHaveBeenCalled();
  },
);
